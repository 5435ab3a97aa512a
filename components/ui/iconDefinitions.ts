import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** The bundled Material Symbols font is outline-only, so a solid icon gives `path` instead. */
export interface IconDefinition {
  ios: SFSymbol;
  material?: AndroidSymbol;
  /** SVG path data on a 24 × 24 grid. */
  path?: string;
}

export const ICONS = {
  phrases: { ios: 'text.bubble', material: 'chat' },
  learn: { ios: 'graduationcap', material: 'school' },
  converter: { ios: 'yensign.circle', material: 'currency_yen' },
  tips: { ios: 'lightbulb', material: 'lightbulb' },
  settings: { ios: 'gearshape', material: 'settings' },

  greetings: { ios: 'hand.wave', material: 'waving_hand' },
  restaurants: { ios: 'fork.knife', material: 'ramen_dining' },
  transport: { ios: 'tram', material: 'train' },
  hotels: { ios: 'bed.double', material: 'hotel' },
  shopping: { ios: 'bag', material: 'shopping_bag' },
  directions: { ios: 'signpost.right', material: 'signpost' },
  emergencies: { ios: 'cross.case', material: 'medical_services' },
  numbers: { ios: 'banknote', material: 'payments' },
  culture: { ios: 'building.columns', material: 'temple_buddhist' },
  everyday: { ios: 'bubble.left.and.bubble.right', material: 'forum' },

  play: { ios: 'play.fill', path: 'M8 5.5v13L18.5 12z' },
  starFilled: {
    ios: 'star.fill',
    path: 'M12 3.5l2.5 5.7 6.2.6-4.7 4.1 1.4 6.1-5.4-3.2L6.6 20 8 13.9 3.3 9.8l6.2-.6z',
  },
  star: { ios: 'star', material: 'star' },
  speaker: { ios: 'speaker.wave.2.fill', material: 'volume_up' },
  ear: { ios: 'ear', material: 'hearing' },
  lock: { ios: 'lock.fill', material: 'lock' },
  search: { ios: 'magnifyingglass', material: 'search' },
  close: { ios: 'xmark', material: 'close' },
  check: { ios: 'checkmark', material: 'check' },
  chevronLeft: { ios: 'chevron.left', material: 'chevron_left' },
  chevronRight: { ios: 'chevron.right', material: 'chevron_right' },
  chevronDown: { ios: 'chevron.down', material: 'keyboard_arrow_down' },
  chevronUp: { ios: 'chevron.up', material: 'keyboard_arrow_up' },
  plus: { ios: 'plus', material: 'add' },
  minus: { ios: 'minus', material: 'remove' },
  share: { ios: 'square.and.arrow.up', material: 'share' },
  copy: { ios: 'doc.on.doc', material: 'content_copy' },
  expand: { ios: 'arrow.up.left.and.arrow.down.right', material: 'open_in_full' },
  rotate: { ios: 'arrow.triangle.2.circlepath', material: 'screen_rotation_alt' },
  phone: { ios: 'phone.fill', material: 'call' },
  info: { ios: 'info.circle', material: 'info' },
  warning: { ios: 'exclamationmark.triangle', material: 'warning' },
  trash: { ios: 'trash', material: 'delete' },
  replay: { ios: 'arrow.counterclockwise', material: 'replay' },
  stepBack: { ios: 'backward.end', material: 'skip_previous' },
  stepForward: { ios: 'forward.end', material: 'skip_next' },
  trace: { ios: 'hand.draw', material: 'draw' },
  grid: { ios: 'square.grid.3x3', material: 'grid_on' },
  exam: { ios: 'checkmark.seal', material: 'verified' },
  practice: { ios: 'infinity', material: 'all_inclusive' },
  streak: { ios: 'flame', material: 'local_fire_department' },
  swap: { ios: 'arrow.up.arrow.down', material: 'swap_vert' },
  clock: { ios: 'clock', material: 'schedule' },
  family: { ios: 'person.2', material: 'group' },
  language: { ios: 'globe', material: 'language' },
  pro: { ios: 'ticket', material: 'confirmation_number' },
} as const satisfies Record<string, IconDefinition>;

export type IconName = keyof typeof ICONS;
