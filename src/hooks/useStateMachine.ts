import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * Like `useReducer`, but an event is reduced at once, and `onTransition` runs exactly once for each
 * event that changes the state. Two taps before the next render therefore record one answer.
 * `dispatch` returns the state after the event.
 */
export function useStateMachine<State, Event>(
  reduce: (state: State, event: Event) => State,
  createInitialState: () => State,
  onTransition: (state: State, previousState: State, event: Event) => void,
): [State, (event: Event) => State] {
  const [state, setState] = useState(createInitialState);
  const latestState = useRef(state);
  const latestCallbacks = useRef({ reduce, onTransition });

  useLayoutEffect(() => {
    latestCallbacks.current = { reduce, onTransition };
  });

  const dispatch = useCallback((event: Event) => {
    const previousState = latestState.current;
    const nextState = latestCallbacks.current.reduce(previousState, event);
    if (nextState !== previousState) {
      latestState.current = nextState;
      setState(nextState);
      latestCallbacks.current.onTransition(nextState, previousState, event);
    }
    return nextState;
  }, []);

  return [state, dispatch];
}
