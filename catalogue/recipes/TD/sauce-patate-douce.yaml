title: {fr: Sauce aux patates douces, en: Beef and sweet potato sauce}
aliases: [sauce patate douce]
summary:
  fr: Du bœuf mijoté avec des patates douces qui épaississent la sauce en s’écrasant, un déjeuner familial servi avec la boule.
  en: Beef stewed with sweet potatoes that thicken the sauce as they break up, a family lunch served with boule.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 3
freezes: true
starch: {side: td-boule-de-mais, dish: {fr: Sauce aux patates douces, en: Beef and sweet potato sauce}, alternatives: [td-kissar, sn-pain, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: chunky rust, toppings: [meat, cassava orange]}
ingredients:
  - 400 g beef | en petits morceaux | in small pieces
  - 450 g sweet_potato | pelées, en gros cubes | peeled, in large cubes
  - 2 onion | émincés | sliced
  - 3 tomato | hachées | chopped
  - 2 clove garlic | écrasé | crushed
  - 1 green_chilli optional
  - 3 tbsp peanut_oil
  - 750 ml water | pour la sauce | for the sauce
  - 260 g maize_flour for_starch
  - 850 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Faites dorer le bœuf 8 min dans l’huile à feu vif, puis ajoutez les oignons, les tomates et l’ail et remuez 6 min.
    en: Brown the beef in the oil on high heat for 8 min, then add the onions, tomatoes and garlic and stir for 6 min.
  - fr: Versez l’eau de la sauce, salez, couvrez et laissez mijoter 45 min à feu doux, jusqu’à ce que la viande soit presque tendre.
    en: Pour in the water for the sauce, add salt, cover and simmer on low heat for 45 min, until the meat is nearly tender.
  - fr: Ajoutez les patates douces et le piment entier et cuisez 20 min à demi couvert. Quand un couteau les traverse, écrasez-en quelques morceaux dans la sauce.
    en: Add the sweet potatoes and the whole chilli and cook, half covered, for 20 min. Once a knife slides through them, crush a few pieces into the sauce.
  - fr: Pendant ce temps, versez peu à peu la farine de maïs dans son eau bouillante et remuez 18 min à feu doux. Moulez la boule dans un bol mouillé.
    en: Meanwhile, add the maize flour gradually to its boiling water and stir for 18 min on low heat. Shape the boule in a wet bowl.
    for_starch: true
