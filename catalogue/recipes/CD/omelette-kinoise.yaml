title: {fr: Omelette kinoise, en: Kinshasa omelette}
summary:
  fr: Omelette à la ciboule et aux sardines dans un petit pain, cuite le matin sur les braseros de Kinshasa.
  en: A spring onion and sardine omelette in a roll, cooked in the morning on Kinshasa’s braziers.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
art: {vessel: skillet, plating: pool, base: omelette, toppings: [small_fish, tomato], finish: herbs}
ingredients:
  - 6 egg
  - 1 tin tinned_sardines
  - 4 spring_onion
  - 1 tomato
  - 1 tbsp vegetable_oil
  - 4 bread_roll
  - salt
steps:
  - fr: Faites tomber les oignons verts et la tomate hachés 2 min dans l’huile.
    en: Wilt the chopped spring onions and tomato in the oil for 2 min.
  - fr: Éparpillez dessus les sardines égouttées et couvrez des œufs battus et salés.
    en: Scatter on the drained sardines and cover with the beaten, salted eggs.
  - fr: Laissez prendre 4 min, coupez en parts et retournez-les 1 min. Glissez chacune dans un petit pain.
    en: Let it set for 4 min, cut into wedges and turn them for 1 min. Slip each into a bread roll.
