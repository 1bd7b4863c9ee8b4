/**
 * Summary priorities, by danger. Add 1 to 99 to rank rules within a band. A
 * sentence about a cause must outrank the sentences about its consequences.
 */
export const Priority = {
  /** No control surface moves, or the aircraft glides with no main display. */
  catastrophic: 900,
  /** Both engines out (+60 up), fire (+40 up), standby power or no hydraulics (+20 up), an APU fire that its bottle fights, decompression. */
  emergency: 800,
  /** Two hydraulic systems, a reverted flight control mode, all displays, both packs, gear or flaps that cannot extend. */
  severe: 700,
  /** One engine (+50 up), one hydraulic system (+20 up), the stabilizer, a fuel leak. */
  major: 600,
  /** A main bus or cooling loop (+50 up), the autopilot, or another loss that raises a caution. */
  moderate: 400,
  /** A function is lost that changes little in cruise. */
  minor: 300,
  /** A backup has taken over or a spare is gone: with an EICAS line (+57 up), or without one. */
  redundancy: 200,
  /** A crew selection on an otherwise normal aircraft. */
  crewAction: 100,
} as const;
