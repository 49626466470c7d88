import { isCurated } from "@/domain/concepts/content/conceptContent";
import { listSourcesByConcept } from "@/storage/conceptSources";
import type { Database } from "@/storage/database";
import { selectRecords } from "@/storage/records";

const MARKERS = /marker\d+x/g;

/**
 * Checks the stored text itself, not the IDs that the compiler records with it: no table holds the marker word of a
 * deleted article, and a point cites every article whose marker word it contains.
 */
export async function findProvenanceViolations(
    database: Database,
    markersByArticleId: Map<string, string>,
): Promise<string[]> {
    const violations: string[] = [];
    const currentMarkers = [...markersByArticleId.values()];
    const tables = await database.selectRows<{ name: string }>(
        "SELECT name FROM pragma_table_list WHERE type <> 'shadow'",
    );
    for (const { name } of tables) {
        const markers = listMarkers(JSON.stringify(await database.selectRows(`SELECT * FROM ${name}`)));
        const deletedMarkers = markers.filter((marker) => !currentMarkers.includes(marker));
        violations.push(...deletedMarkers.map((marker) => `Table ${name} contains ${marker} of a deleted article`));
    }
    const concepts = await selectRecords(database, "concept", "");
    for (const { text, articleIds } of concepts.flatMap((concept) => concept.keyPoints)) {
        const citedMarkers = articleIds.map((articleId) => markersByArticleId.get(articleId));
        const uncitedMarkers = listMarkers(text).filter((marker) => !citedMarkers.includes(marker));
        violations.push(...uncitedMarkers.map((marker) => `A point contains ${marker} but cites ${citedMarkers}`));
    }
    return violations;
}

/** Describes each edit, merge, hidden concept, curated source and manual tag in one line. */
export async function listUserDecisions(database: Database): Promise<string[]> {
    const manualTags = await selectRecords(database, "articleTag", "WHERE auto = 0");
    const decisions = manualTags.map(({ id }) => `Manual tag ${id}`);
    for (const concept of await selectRecords(database, "concept", "")) {
        const { id, title, summary, userEdited, hidden, mergedInto } = concept;
        const curatedSources = isCurated(concept) ? await listSourcesByConcept(database, id) : [];
        decisions.push(
            ...(userEdited ? [`Concept ${id} has title "${title}" and summary "${summary}"`] : []),
            ...(hidden ? [`Concept ${id} with title "${title}" is hidden`] : []),
            ...(mergedInto ? [`Concept ${id} is merged into ${mergedInto}`] : []),
            ...curatedSources.map(({ articleId }) => `Concept ${id} has source ${articleId}`),
        );
    }
    return decisions;
}

function listMarkers(text: string): string[] {
    return [...new Set(text.match(MARKERS))];
}
