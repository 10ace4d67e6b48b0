const STATUS_DESCRIPTIONS = {
  in_progress: { icon: 'play-outline', verb: 'Started' },
  completed: { icon: 'check', verb: 'Completed' },
  skipped: { icon: 'debug-step-over', verb: 'Skipped' },
  pending: { icon: 'restore', verb: 'Reopened' },
};

function describeAssignmentUpdate(update, subject) {
  if (update.status) {
    const { icon, verb } = STATUS_DESCRIPTIONS[update.status];
    return { icon, text: `${verb} ${subject}` };
  }
  if (update.collectorId) {
    return { icon: 'account-switch-outline', text: `Reassigned ${subject}` };
  }
  if (update.doneLineIds) {
    return {
      icon: 'checkbox-marked-outline',
      text: `Ticked the cash load at ${subject}`,
    };
  }
  return { icon: 'note-edit-outline', text: `Added a note at ${subject}` };
}

/** Describes a queued or rejected write in the crew's words, as `{ icon, text }`. */
export function describeWrite({ type, payload, subject }) {
  switch (type) {
    case 'updateAssignment':
      return describeAssignmentUpdate(payload.update, subject);
    case 'reorderAssignments':
      return { icon: 'swap-vertical', text: 'Changed the stop order' };
    case 'createContact':
      return { icon: 'account-plus-outline', text: `Added contact ${subject}` };
    case 'updateContact':
      return {
        icon: 'account-edit-outline',
        text: `Edited contact ${subject}`,
      };
    case 'deleteContact':
      return {
        icon: 'account-remove-outline',
        text: `Deleted contact ${subject}`,
      };
    case 'startBreak':
      return { icon: 'silverware-fork-knife', text: 'Started lunch' };
    case 'updateBreak':
      return payload.update.note
        ? { icon: 'pencil-outline', text: 'Edited a break' }
        : { icon: 'silverware-fork-knife', text: 'Ended lunch' };
    case 'createAccessLog':
      return {
        icon: 'eye-outline',
        text: `Viewed the alarm code at ${subject}`,
      };
    default:
      return { icon: 'help-circle-outline', text: 'An earlier change' };
  }
}
