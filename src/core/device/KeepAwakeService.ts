export interface KeepAwakeService {
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
}
