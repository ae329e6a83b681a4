/** The most requested skills of each common trade, so that a generalist appears in all their lists. */
export const SKILL_PRESETS = [
  {
    name: 'plumber',
    skillIds: [
      'water-piping',
      'burst-pipe-repair',
      'faucet-repair',
      'faucet-installation',
      'drain-unblocking',
    ],
  },
  {
    name: 'electrician',
    skillIds: [
      'electrical-fault-repair',
      'wiring',
      'light-installation',
      'socket-installation',
      'fuse-box-service',
    ],
  },
  {
    name: 'cleaner',
    skillIds: [
      'home-cleaning',
      'apartment-cleaning',
      'complex-cleaning',
      'deep-cleaning',
      'office-cleaning',
    ],
  },
  {
    name: 'carpenter',
    skillIds: [
      'cabinet-making',
      'cabinet-repair',
      'wardrobe-making',
      'wooden-door-service',
      'furniture-assembly',
    ],
  },
  {
    name: 'heatingTechnician',
    skillIds: [
      'combi-boiler-repair',
      'combi-boiler-service',
      'wall-water-heater-repair',
      'water-heater-descaling',
      'radiator-repair',
    ],
  },
  {
    name: 'coolingTechnician',
    skillIds: [
      'evaporative-cooler-service',
      'evaporative-cooler-repair',
      'split-ac-service',
      'split-ac-repair',
      'split-ac-installation',
    ],
  },
] as const;
