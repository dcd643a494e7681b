import { useDispatch } from 'react-redux';
import { useAttempt } from '../../../hooks/useAttempt';
import { fixProblem } from '../healthSlice';

/** Returns `fix(check)`, which shows the system's prompt or page for that setting. */
export function useFix() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  return (check) => attempt(dispatch(fixProblem(check)));
}
