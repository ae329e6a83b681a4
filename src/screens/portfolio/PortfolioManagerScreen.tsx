export function PortfolioManagerScreen(): null {
  return null;
}
