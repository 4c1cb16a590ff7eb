name: {fr: abats, en: offal}
aliases: [assorted meat, organ meat]
unit: g
sold: {by: weight, size: 250}
components: [tripe, liver, kidney, cow_skin, cow_foot, chicken_gizzard]
substitutes: [beef_liver, mushroom]
nutrients: {source: usda-sr:13341, kcal: 85, protein: 12.07, fat: 3.69, carbohydrate: 0, estimate: true}
