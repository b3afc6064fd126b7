export function NotificationListener(): null {
  return null;
}
