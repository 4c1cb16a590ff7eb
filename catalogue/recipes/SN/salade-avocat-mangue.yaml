title: {fr: Salade d’avocat et de mangue, en: Avocado and mango salad}
aliases: [saladu awooka ak mango]
summary:
  fr: Une entrée fraîche du début de l’hivernage, quand les mangues de Casamance envahissent les marchés.
  en: A cool starter for the start of the rains, when Casamance mangoes flood the markets.
type: starter
servings: 4
minutes: 20
frequency: rare
keeps: 0
art: {vessel: bowl, plating: pool, base: salad, toppings: [avocado, fruit_cubes orange, orange], finish: herbs}
ingredients:
  - 1 mango
  - 2 avocado
  - 1 orange
  - 2 lime
  - 0.5 green_chilli optional | haché | chopped
  - 2 tbsp parsley | ciselé | chopped
  - salt
steps:
  - fr: Pelez l’orange à vif au-dessus d’un saladier et détachez ses quartiers.
    en: Pare the orange over a bowl and cut out its segments.
  - fr: Ajoutez au jus recueilli celui des citrons verts, le piment, le persil et du sel.
    en: Add the lime juice, chilli, parsley and salt to the juice in the bowl.
  - fr: Coupez la chair de la mangue et des avocats en gros cubes, mêlez-les à cette sauce avec l’orange et laissez 10 min au frais.
    en: Cut the mango and avocado flesh into large cubes, toss in this dressing with the orange and chill for 10 min.
