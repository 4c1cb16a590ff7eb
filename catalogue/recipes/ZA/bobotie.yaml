title: {fr: Bobotie, en: Bobotie}
aliases: [bobotie en geelrys]
summary:
  fr: Hachis au curry et aux fruits sous un flan doré, servi au Cap le dimanche avec du riz jaune.
  en: Fruity curried mince under a golden egg topping, served with yellow rice on Sundays at the Cape.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 75
festive: true
frequency: sometimes
keeps: 3
freezes: true
goes_with: [za-soetpatats, za-beetroot-salad]
starch: {side: za-yellow-rice, dish: {fr: Bobotie, en: Bobotie}, alternatives: [ci-riz-blanc]}
art: {vessel: clay, plating: pool, base: bake gold, toppings: [leaves khaki, raisin]}
ingredients:
  - 800 g minced_beef
  - 2 slice sliced_bread
  - 350 ml milk
  - 3 egg
  - 2 onion | hachés | chopped
  - 2 tbsp curry_powder
  - 1 tsp turmeric
  - 3 tbsp chutney
  - 1 tbsp vinegar
  - 50 g raisins
  - 4 bay_leaf
  - 1 tbsp vegetable_oil
  - 420 g rice for_starch
  - 1 tsp turmeric for_starch | pour le riz | for the rice
  - 50 g raisins for_starch | pour le riz | for the rice
  - salt
steps:
  - fr: Trempez le pain de mie dans le lait. Faites fondre les oignons 6 min dans l’huile avec le curry et le curcuma, puis rissolez-y le bœuf haché 8 min.
    en: Soak the bread in the milk. Soften the onions in the oil for 6 min with the curry powder and the turmeric, then brown the minced beef with them for 8 min.
  - fr: Ajoutez le pain pressé, le chutney, le vinaigre et les raisins secs. Salez et tassez dans un plat.
    en: Add the squeezed bread, chutney, vinegar and the raisins. Season and press into a dish.
  - fr: Battez les œufs dans le lait restant, versez sur la viande et plantez-y le laurier. Enfournez 40 min à 180 °C (four préchauffé), jusqu’à ce que le dessus soit pris et doré.
    en: Beat the eggs into the leftover milk, pour over the meat and stand the bay leaves in it. Bake in a preheated oven at 180 °C for 40 min, until set and golden.
  - fr: Pendant ce temps, cuisez le riz 18 min dans deux fois son volume d’eau salée, avec son curcuma et ses raisins secs.
    en: Meanwhile, cook the rice for 18 min in twice its volume of salted water, with its turmeric and raisins.
    for_starch: true
