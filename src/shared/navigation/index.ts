import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Encyclopedia: undefined;
  Quiz: undefined;
  Identify: undefined;
  Navigate: undefined;
  MyData: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Help: { criterionId: string };
  AllCriteria: undefined;
  Results: undefined;
  /** `isEdibleBadgeHidden` carries over from a Results screen that shows no edible badge. */
  SpeciesSheet: { speciesId: string; isEdibleBadgeHidden?: boolean };
  Compare: { speciesId: string; otherSpeciesId?: string; isEdibleBadgeHidden?: boolean };
  PhotoViewer: { pictures: ViewerPicture[]; initialIndex: number };
  NoteEditor:
    { noteId: string } | { owner: { speciesId?: string; poiId?: string; sessionId?: string } };
  UserPhoto: { photoId: string };
  SavedIdentification: { sessionId: string };
  QuizRound: undefined;
  Places: undefined;
  Place: { poiId: string };
  Walk: { trackId: string };
  Lost: undefined;
  BatterySaver: undefined;
  Maps: undefined;
  ForestGuide: undefined;
  Settings: undefined;
  About: undefined;
  FeelingUnwell: undefined;
};

export interface ViewerPicture {
  id: string;
  /** A bundled asset, or a file URI. */
  source: number | string;
  caption: string;
  credit: string;
}

export type ScreenProps<RouteName extends keyof RootRoutes> = StackScreenProps<
  RootRoutes,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
