import { type Href, router } from 'expo-router';

const TAB_PATH = /^\/(schedule|tasks|more)?(\?|$)/;

/** Goes back down to a tab, where `router.navigate` would stack a second set of tabs on top. */
export function openRoute(href: Href): void {
  const isTab = TAB_PATH.test(typeof href === 'string' ? href : href.pathname);
  if (isTab && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
