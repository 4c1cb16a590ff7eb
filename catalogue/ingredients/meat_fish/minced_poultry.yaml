name: {fr: volaille hachée, en: minced poultry}
aliases: [ground chicken, chicken mince, ground turkey, turkey mince, minced chicken, minced turkey, poulet haché, dinde hachée]
unit: g
grams: {ml: 0.95}
sold: {by: weight, size: 250}
families: [minced_meat]
components: [chicken, turkey]
substitutes: [minced_beef, lentils]
nutrients: {source: usda-sr:05332, kcal: 143, protein: 17.44, fat: 8.1, carbohydrate: 0.04}
