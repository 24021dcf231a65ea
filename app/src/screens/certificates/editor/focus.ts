import type { Path } from '@hvac/core/certificates/paths';
import { createRef } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';

/** Leaves the field's heading in view above it. */
const HEADROOM = 72;

/** Moves between the fields of the step on screen. */
export class Focus {
  readonly scroller = createRef<ScrollView>();
  readonly content = createRef<View>();
  /** The step's fields, top to bottom. */
  private order: readonly Path[] = [];
  private readonly inputs = new Map<Path, TextInput>();
  private afterLast: (() => void) | undefined;
  private readonly scrollListeners = new Set<() => void>();

  /** Without `afterLast`, going on from the last field puts the keyboard away. */
  setOrder(paths: readonly Path[], afterLast?: () => void): void {
    this.order = paths;
    this.afterLast = afterLast;
  }

  /** For the scroll view's `onScroll`. */
  readonly scrolled = (): void => this.scrollListeners.forEach((listener) => listener());

  onScroll(listener: () => void): () => void {
    this.scrollListeners.add(listener);
    return () => this.scrollListeners.delete(listener);
  }

  first(): void {
    const path = this.order.find((each) => this.inputs.has(each));
    if (path) this.enter(path);
  }

  /** For a text input's `ref`. */
  register(path: Path, input: TextInput | null): void {
    if (input) this.inputs.set(path, input);
    else this.inputs.delete(path);
  }

  enter(path: Path): void {
    this.inputs.get(path)?.focus();
  }

  /** Choices and folded fields have no input, so they are passed over. */
  next(path: Path): void {
    const following = this.order.slice(this.order.indexOf(path) + 1).find((each) => this.inputs.has(each));
    if (following) return this.enter(following);
    if (this.afterLast) return this.afterLast();
    this.inputs.get(path)?.blur();
    Keyboard.dismiss();
  }

  reveal(path: Path, row: View): void {
    if (!this.content.current) return;
    row.measureLayout(this.content.current, (_left, top) => {
      this.scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated: false });
      this.enter(path);
    });
  }

  toTop(): void {
    this.scroller.current?.scrollTo({ y: 0, animated: false });
  }
}
