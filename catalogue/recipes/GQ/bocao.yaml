title: {fr: Bocao, en: Bocao}
aliases: [bocaó, bökaó]
summary:
  fr: Potée bubi de feuilles vertes, d’aubergines et de malanga, le repas des jours ordinaires à Bioko.
  en: A Bubi pot of green leaves, garden eggs and malanga, the meal for ordinary days on Bioko.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
art: {vessel: clay, plating: pool, sauce: leafy dark_green orange, toppings: [roots cream, aubergine light_green]}
ingredients:
  - 1.1 kg cocoyam
  - 400 g taro_leaves | tendres | tender
  - 4 african_aubergine
  - 1 onion
  - 0.5 scotch_bonnet
  - 4 tbsp palm_oil
  - 700 ml water
  - salt
steps:
  - fr: Garnissez le fond d’une marmite du macabo épluché et coupé.
    en: Cover the bottom of a pot with the peeled, cut cocoyam.
  - fr: Ajoutez les aubergines, l’oignon et le piment, puis les feuilles de taro émincées. Versez l’eau et faites bouillir 45 min à couvert.
    en: Add the aubergines, onion and Scotch bonnet, then the shredded taro leaves. Pour in the water and boil covered for 45 min.
  - fr: Sortez feuilles et légumes du dessus et écrasez-les avec l’huile de palme et du sel.
    en: Lift the leaves and vegetables off the top and mash them with the palm oil and salt.
  - fr: Reversez cette purée sur le macabo et réchauffez 8 min en mélangeant.
    en: Return this purée to the cocoyam and heat for 8 min, stirring.
