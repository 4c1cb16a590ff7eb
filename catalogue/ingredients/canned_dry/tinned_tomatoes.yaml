name: {fr: tomates en conserve, en: tinned tomatoes}
aliases: [tomates pelées, tomates concassées, canned tomatoes, chopped tomatoes, crushed tomatoes, tomates en boîte, canned diced tomatoes]
unit: tin
grams: {tin: 400, ml: 1.01}
sold: {by: tin}
families: [tomato]
substitutes: [tomato, tomato_paste]
nutrients: {source: usda-sr:11531, kcal: 17, protein: 0.78, fat: 0.13, carbohydrate: 4}
