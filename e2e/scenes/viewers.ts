import {tapButton} from './interactions';
import type {SceneContext, ViewerName} from './Scene';

/** Choices that a viewer makes once, and that the phone then keeps. */
export const VIEWER_SETUPS: Partial<
  Record<ViewerName, (context: SceneContext) => Promise<void>>
> = {
  async daughter({page, labels, data}) {
    await tapButton(page, labels.home.switchProfile);
    await page.getByRole('radio', {name: data.people.father.name}).click();
  },
  father: ({page, labels}) => tapButton(page, labels.home.easy.accept),
};
