export function SupportChatScreen(): null {
  return null;
}
