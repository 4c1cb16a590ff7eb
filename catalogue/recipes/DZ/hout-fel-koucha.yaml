title: {fr: Hout fel koucha, en: Hout fel koucha}
aliases: [dorade au four à l’algérienne, حوت في الكوشة]
summary:
  fr: Dorades rôties sur un lit de pommes de terre à l’ail et au cumin, le repas du week-end en bord de mer.
  en: Sea bream roasted on a bed of garlic and cumin potatoes, the weekend meal by the sea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 2
goes_with: [dz-badendjel-mchermel]
art: {vessel: clay, plating: crown, base: tubers gold, toppings: [fish, tomato, lime yellow]}
ingredients:
  - 1.1 kg sea_bream | écaillées et vidées | scaled and gutted
  - 900 g potato | en fines rondelles | thinly sliced
  - 3 tomato | en rondelles | sliced
  - 5 clove garlic | râpées | grated
  - 2 tsp cumin
  - 2 tsp paprika
  - 2 bay_leaf
  - 1 lemon
  - 3 tbsp olive_oil
  - 200 ml water
  - salt
steps:
  - fr: Fouettez l’huile avec l’ail, le cumin, le paprika, le jus du citron et du sel. Entaillez les dorades et massez-les avec la moitié.
    en: Whisk the oil with the garlic, cumin, paprika, lemon juice and salt. Slash the sea bream and massage with half of it.
  - fr: Mêlez le reste aux pommes de terre dans un plat, avec le laurier et l’eau. Enfournez 30 min à 200 °C (four préchauffé).
    en: Toss the rest with the potatoes in a baking dish, with the bay leaves and water. Bake in a preheated oven at 200 °C for 30 min.
  - fr: Couvrez de tomates, couchez les poissons dessus et remettez 25 min au four.
    en: Cover with the tomatoes, lay the fish on top and return to the oven for 25 min.
  - fr: Vérifiez que la chair est blanche près de l’arête et arrosez-la du jus du plat.
    en: Check that the flesh is white by the backbone and baste it with the pan juices.
