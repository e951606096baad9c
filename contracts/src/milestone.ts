export interface MilestoneServerEvents {
  'milestone:awarded': () => void;
}
