import {
  categoryOf,
  EVENT_COLORS,
  isSameCategoryName,
  isSameColor,
  STARTING_CATEGORIES,
  UNCATEGORISED,
} from '../../Planner/categories';
import type { Category, EventDetails, Plan } from '../../Planner/plan';
import type { CategoryList } from '../ownProperties';
import type { FileDetails } from '../parse/details';

/** Some exporters use categories as tags, with hundreds of them. */
const MOST_NEW_CATEGORIES = 30;
const COLORS = Object.values(EVENT_COLORS).filter((color) => color !== UNCATEGORISED.color);

export type Style = Pick<EventDetails, 'categoryId' | 'color' | 'reminder'>;

export const NO_STYLE: Style = { categoryId: null, color: UNCATEGORISED.color, reminder: null };

/** The plan's categories as an import adds to them. They are matched by name. */
export class CategoryBook {
  categories: Category[];
  private readonly limit: number;

  constructor(
    plan: Plan,
    listed: CategoryList | undefined,
    private readonly newId: () => string,
  ) {
    const isUntouched =
      plan.events.length === 0 &&
      JSON.stringify(plan.categories) === JSON.stringify(STARTING_CATEGORIES);
    const restoresAll = listed?.isComplete && (isUntouched || plan.categories.length === 0);
    this.categories = restoresAll ? listed.categories : plan.categories;
    for (const { name, color } of listed?.categories ?? []) {
      if (!this.find(name)) this.add(name, color);
    }
    this.limit = this.categories.length + MOST_NEW_CATEGORIES;
  }

  /** `kept` with whatever the file gives in its place. A colour of the event's own stays. */
  styleFor({ categoryName, color, reminder }: FileDetails, kept: Style): Style {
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

  private find(name: string): Category | typeof UNCATEGORISED | undefined {
    const all = [...this.categories, UNCATEGORISED];
    return (
      all.find((one) => one.name === name) ?? all.find((one) => isSameCategoryName(one.name, name))
    );
  }

  private add(name: string, color: string): Category {
    const sortOrder = (this.categories.at(-1)?.sortOrder ?? -1) + 1;
    const category = { id: this.newId(), name, color, sortOrder };
    this.categories = [...this.categories, category];
    return category;
  }

  private idFor(name: string): string | null {
    const known = this.find(name);
    if (known || this.categories.length >= this.limit) return known?.id ?? null;
    return this.add(name, COLORS[this.categories.length % COLORS.length] ?? UNCATEGORISED.color).id;
  }
}
