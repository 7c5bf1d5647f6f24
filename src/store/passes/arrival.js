import {
  distanceM,
  judgeBeacon,
  judgeFix,
  SENSOR_SILENCE_MS,
} from '@shared-compliance/contract/pass-arrival';
import { shallowEqual } from 'react-redux';
import { detectionChanged } from './slice';
import { arrive } from './thunks';

/** @import { Visit } from '@shared-compliance/contract/visits' */
/** @import { Thunk } from '../types' */
/** @import { Detection } from './slice' */

/** Calls back once it has gone unfed for a minute. @param {() => void} onSilence */
function silenceAlarm(onSilence) {
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  const stop = () => clearTimeout(timer);
  function feed() {
    stop();
    timer = setTimeout(onSilence, SENSOR_SILENCE_MS);
  }
  return { feed, stop };
}

/** Watches the geofence and listens for the beacon until the returned function is called. @param {Visit} visit @returns {Thunk<() => void>} */
export const watchForArrival =
  (visit) =>
  (dispatch, _getState, { beacon, location }) => {
    const ids = { companyId: visit.companyId, visitId: visit.id };
    /** @type {Detection} */
    let detection = {
      position: 'searching',
      distanceM: null,
      beacon: visit.beaconUuid ? 'listening' : 'none',
    };
    dispatch(detectionChanged({ ...ids, detection }));

    /** @param {Partial<Detection>} news */
    function note(news) {
      const next = { ...detection, ...news };
      if (!shallowEqual(next, detection))
        dispatch(detectionChanged({ ...ids, detection: (detection = next) }));
    }
    const noFix = silenceAlarm(() => {
      if (detection.position === 'searching' || detection.position === 'outside')
        note({ position: 'unavailable' });
    });
    const noBeacon = silenceAlarm(() => detection.beacon === 'heard' && note({ beacon: 'listening' }));

    noFix.feed();
    const stopLocation = location.watch(
      (fix) => {
        const verdict = judgeFix(fix, visit);
        if (verdict === 'inside') void dispatch(arrive(visit, 'geofence'));
        if (verdict === 'imprecise' && detection.position !== 'outside') note({ position: verdict });
        if (verdict !== 'outside') return;
        noFix.feed();
        note({ position: verdict, distanceM: Number(distanceM(fix, visit).toPrecision(2)) });
      },
      (problem) => note({ position: problem }),
    );
    const stopBeacon = visit.beaconUuid
      ? beacon.scan(
          visit.beaconUuid,
          ({ rssi }) => {
            const verdict = judgeBeacon(rssi);
            if (verdict === 'near') void dispatch(arrive(visit, 'beacon'));
            if (verdict !== 'far') return;
            noBeacon.feed();
            note({ beacon: 'heard' });
          },
          (problem) => note({ beacon: problem }),
        )
      : undefined;

    return () => [stopLocation, stopBeacon, noFix.stop, noBeacon.stop].forEach((stop) => stop?.());
  };
