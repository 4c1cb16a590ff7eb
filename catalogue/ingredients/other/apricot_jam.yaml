name: {fr: confiture d’abricots, en: apricot jam}
aliases: [confiture d’abricot]
unit: g
grams: {tbsp: 20}
sold: {by: jar, size: 370}
components: [apricot, sugar]
substitutes: [honey]
nutrients: {source: usda-sr:19719, kcal: 242, protein: 0.7, fat: 0.2, carbohydrate: 64.4}
