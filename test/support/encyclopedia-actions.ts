import { enterText, pressByTestId } from './render-app';

export async function openSpeciesSheet(sciName: string) {
  await pressByTestId('tab-Encyclopedia');
  await enterText('species-search', sciName);
  await pressByTestId(`species-${sciName.toLowerCase().replace(' ', '-')}`);
}
