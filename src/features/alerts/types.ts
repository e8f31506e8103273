/** A screen that shows what alerts and pushes link to. */
export type AlertSource = {conversationId: string; parentId: string | null} | {loadId: string};
