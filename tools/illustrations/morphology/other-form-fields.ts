import { z } from 'zod';
import { colorSchema } from './parts';

export const color = colorSchema;
export const gradient = z.array(color).min(1).max(6);
export const centimeters = z.number().positive().max(120);
export const strength = z.number().min(0).max(1);

export const flesh = z.strictObject({
  color,
  changeColor: color.optional(),
  veinColor: color.optional(),
  zoneColor: color.optional()
});

export const stipe = z.strictObject({
  length: centimeters,
  width: centimeters,
  color,
  baseColor: color.optional()
});

export type Flesh = z.infer<typeof flesh>;
export type Stipe = z.infer<typeof stipe>;
