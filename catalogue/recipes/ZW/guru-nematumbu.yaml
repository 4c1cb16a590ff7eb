title: {fr: Guru nematumbu, en: Guru nematumbu}
aliases: [zvemukati, ezangaphakathi, maguru]
summary:
  fr: Panse de bœuf mijotée puis frite, avec des feuilles de covo, ici sans les boyaux que l’on enroule autour.
  en: Beef tripe stewed and then fried, with covo greens, here without the intestines that are wound around it.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 155
frequency: everyday
keeps: 3
freezes: true
starch: {side: zw-sadza, dish: {fr: Guru nematumbu, en: Guru nematumbu}, alternatives: [zw-sadza-rezviyo]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky tan, toppings: [meat beige, leaves]}
ingredients:
  - 800 g tripe | nettoyées | cleaned
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 3 clove garlic | écrasé | crushed
  - 3 tomato | hachées | chopped
  - 200 g kale | ciselé | shredded
  - 1 bird_chilli optional
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Coupez les tripes en larges carrés, couvrez-les d’eau salée et laissez-les frémir 2 h. Gardez une louche du jus.
    en: Cut the tripe into wide squares, cover with salted water and simmer for 2 h. Keep a ladle of the liquid.
  - fr: Faites-les frire 8 min dans l’huile avec l’oignon et l’ail, jusqu’à ce qu’elles blondissent.
    en: Fry it in the oil with the onion and garlic for 8 min, until lightly coloured.
  - fr: Ajoutez les tomates, le piment entier et le jus, laissez mijoter 12 min, puis faites-y tomber le chou kale 4 min.
    en: Add the tomatoes, whole chilli and liquid, simmer for 12 min, then wilt the kale in it for 4 min.
  - fr: Pendant ce temps, faites mijoter 15 min une bouillie de l’eau et d’un tiers de la farine de maïs. Ajoutez le reste et battez le sadza jusqu’à ce qu’il soit lisse.
    en: Meanwhile, simmer a porridge of the water and a third of the maize flour for 15 min. Add the rest and beat the sadza until smooth.
    for_starch: true
