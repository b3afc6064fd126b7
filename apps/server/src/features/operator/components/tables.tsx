import type { Page } from '@reach/contracts/pagination';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from '../../../infrastructure/web/icon';

interface DataTableProps<Row> {
  rows: Row[];
  /** Maps each column's heading to the function that renders its cell. */
  columns: Record<string, (row: Row) => ComponentChildren>;
  renderActions?: (row: Row) => ComponentChildren;
}

/** On a narrow window each row becomes a card, titled by its first cell. */
export function DataTable<Row>({ rows, columns, renderActions }: DataTableProps<Row>): VNode {
  return (
    <div class="card table-card">
      <table>
        <thead>
          <tr>
            {Object.keys(columns).map((heading) => (
              <th>{heading}</th>
            ))}
            {renderActions && <th aria-label="Actions" />}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr>
              {Object.entries(columns).map(([heading, renderCell], columnIndex) => (
                <td data-label={columnIndex > 0 ? heading : undefined}>
                  <div>{renderCell(row)}</div>
                </td>
              ))}
              {renderActions && (
                <td>
                  <div class="row">{renderActions(row)}</div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function PageLinks({ url, nextCursor }: { url: string; nextCursor: string | null }): VNode | null {
  const query = new URLSearchParams(url.split('?')[1]);
  const isFirstPage = !query.has('cursor');
  if (isFirstPage && !nextCursor) return null;
  query.delete('cursor');
  query.delete('completed');
  return (
    <nav class="row" aria-label="Pages">
      {!isFirstPage && (
        <a class="button compact secondary" href={`?${query}`}>
          First page
        </a>
      )}
      {nextCursor && (
        <a
          class="button compact secondary"
          rel="next"
          href={`?${new URLSearchParams([...query, ['cursor', nextCursor]])}`}
        >
          Next page
        </a>
      )}
    </nav>
  );
}

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  page: Page<Row>;
  /** The URL of the current page, whose filter the page links keep. */
  url: string;
  empty: { title: string; message: string };
}

export function PagedTable<Row>({ page, url, empty, ...tableProps }: PagedTableProps<Row>): VNode {
  return (
    <>
      {page.items.length > 0 ? (
        <DataTable rows={page.items} {...tableProps} />
      ) : (
        <div class="card empty">
          <Icon name="check" />
          <h2>{empty.title}</h2>
          <p class="muted">{empty.message}</p>
        </div>
      )}
      <PageLinks url={url} nextCursor={page.nextCursor} />
    </>
  );
}

/** Links that set the `status` query parameter to each key of `filters`. */
export function StatusFilter({
  filters,
  status,
}: {
  filters: Record<string, { label: string }>;
  status: string;
}): VNode {
  return (
    <nav class="filters row" aria-label="Status">
      {Object.entries(filters).map(([value, { label }]) => (
        <a
          class="button compact secondary"
          href={`?status=${value}`}
          aria-current={value === status ? 'true' : undefined}
        >
          {label}
        </a>
      ))}
    </nav>
  );
}
