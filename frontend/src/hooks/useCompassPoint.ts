import { useEffect, useState } from 'react';

import { type CompassPoint, getCompassPoint } from '@/domain/geo/compass';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';

export function useCompassPoint(): CompassPoint | null {
  const { location } = useServices().adapters;
  const isFocused = useIsScreenFocused();
  const [compassPoint, setCompassPoint] = useState<CompassPoint | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    return location.watchHeading((headingDeg) =>
      setCompassPoint(headingDeg === null ? null : getCompassPoint(headingDeg)),
    );
  }, [location, isFocused]);
  return compassPoint;
}
