import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MatchWorkspace } from '../../components/match/MatchWorkspace';

/** Selecting another tab discards the photo. A screen pushed above the tabs keeps it. */
export function MatchScreen(): ReactElement | null {
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index].name === 'Match');
  return isSelectedTab ? <MatchWorkspace /> : null;
}
