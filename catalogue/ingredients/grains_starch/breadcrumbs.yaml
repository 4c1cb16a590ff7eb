name: {fr: chapelure, en: breadcrumbs}
aliases: [bread crumbs, panko, panko breadcrumbs, بقسماط]
unit: g
grams: {ml: 0.46}
sold: {by: packet, size: 250}
components: [baguette, sliced_bread]
substitutes: [maize_grits, gari]
nutrients: {source: usda-sr:18079, kcal: 395, protein: 13.35, fat: 5.3, carbohydrate: 71.98}
