import {
  categoryOf,
  EVENT_COLORS,
  isSameCategoryName,
  isSameColor,
  UNCATEGORISED,
} from '../../Planner/categories';
import type { Category, EventDetails } from '../../Planner/plan';
import type { Entry } from '../parse/entries';

/** Some exporters use categories as tags, with hundreds of them. */
const MOST_NEW_CATEGORIES = 30;
const COLORS = Object.values(EVENT_COLORS).filter((color) => color !== UNCATEGORISED.color);

export type Style = Pick<EventDetails, 'categoryId' | 'color' | 'reminder'>;

export const NO_STYLE: Style = { categoryId: null, color: UNCATEGORISED.color, reminder: null };

export const styleOf = ({ categoryId, color, reminder }: Style): Style => ({
  categoryId,
  color,
  reminder,
});

export function categoryNamed(
  categories: Category[],
  name: string,
): Category | typeof UNCATEGORISED | undefined {
  const all = [...categories, UNCATEGORISED];
  return (
    all.find((one) => one.name === name) ?? all.find((one) => isSameCategoryName(one.name, name))
  );
}

export const withCategory = (
  categories: Category[],
  added: Omit<Category, 'sortOrder'>,
): Category[] => [...categories, { ...added, sortOrder: (categories.at(-1)?.sortOrder ?? -1) + 1 }];

/** The plan's categories as an import adds to them. They are matched by name. */
export class CategoryBook {
  private readonly limit: number;

  constructor(
    public categories: Category[],
    private readonly newId: () => string,
  ) {
    this.limit = categories.length + MOST_NEW_CATEGORIES;
  }

  /** `kept` with whatever the file gives in its place. A colour of the event's own stays. */
  styleFor({ categoryName, color, reminder }: Entry, kept: Style): Style {
    const categoryId = categoryName === undefined ? kept.categoryId : this.idFor(categoryName);
    const woreCategory = isSameColor(
      kept.color,
      categoryOf(this.categories, kept.categoryId).color,
    );
    return {
      categoryId,
      color: color ?? (woreCategory ? categoryOf(this.categories, categoryId).color : kept.color),
      reminder: reminder ?? kept.reminder,
    };
  }

  private idFor(name: string): string | null {
    const known = categoryNamed(this.categories, name);
    if (known || this.categories.length >= this.limit) return known?.id ?? null;
    const id = this.newId();
    const color = COLORS[this.categories.length % COLORS.length] ?? UNCATEGORISED.color;
    this.categories = withCategory(this.categories, { id, name, color });
    return id;
  }
}
