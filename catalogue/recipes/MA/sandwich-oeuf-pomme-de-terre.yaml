title: {fr: Sandwich œuf et pomme de terre, en: Egg and potato sandwich}
aliases: [bid ou batata, sandwich de Jemaa el-Fna, بيض وبطاطا]
summary:
  fr: Œuf dur et pomme de terre chaude écrasés dans le pain, comme aux étals de la place Jemaa el-Fna.
  en: Boiled egg and hot potato crushed into bread, as at the stalls on Jemaa el-Fna.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: board, plating: beside, base: loaf, toppings: [egg, potato, cheese], finish: spice}
ingredients:
  - 400 g round_bread
  - 3 potato | en morceaux | in chunks
  - 4 egg
  - 4 processed_cheese
  - 0.5 red_onion | haché | chopped
  - 1.5 tbsp olive_oil
  - 1.5 tsp cumin
  - salt
steps:
  - fr: Mettez les pommes de terre à bouillir 15 min, en ajoutant les œufs 10 min avant la fin.
    en: Boil the potatoes for 15 min, adding the eggs for the final 10 min.
  - fr: Creusez des poches dans le pain et écrasez-y le fromage fondu.
    en: Hollow out pockets in the bread and smear in the processed cheese.
  - fr: Ajoutez les pommes de terre brûlantes et les œufs écalés, et broyez-les à la fourchette directement dans le pain.
    en: Add the steaming potatoes and shelled eggs, and crush them with a fork right inside the bread.
  - fr: Finissez avec l’oignon, l’huile, le cumin et du sel.
    en: Finish with the onion, oil, cumin and salt.
