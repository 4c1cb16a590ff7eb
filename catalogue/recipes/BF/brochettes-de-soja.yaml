title: {fr: Brochettes de soja, en: Tofu skewers}
summary:
  fr: Dés de fromage de soja dorés et épicés, vendus dans du pain devant les lycées.
  en: Cubes of soya curd, browned and spiced, sold in bread outside secondary schools.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion red, toppings: [skewer gold, onion]}
ingredients:
  - 450 g tofu | ferme | firm
  - 2 onion | émincés | sliced
  - 2 tomato | écrasées | crushed
  - 2 clove garlic | pilées | pounded
  - 1 tsp chilli_powder optional
  - 2 tbsp vegetable_oil
  - 300 g baguette
  - salt
steps:
  - fr: Pressez le tofu dans un torchon, coupez-le en dés et salez-le bien.
    en: Press the tofu in a tea towel, dice it and salt it well.
  - fr: Dorez-le 10 min dans l’huile, sur toutes ses faces, puis piquez-le sur de courtes brochettes.
    en: Brown it on all sides in the oil for 10 min, then spear it on short skewers.
  - fr: Cuisez oignons, tomates, ail et piment 7 min dans la poêle et roulez-y les brochettes 3 min.
    en: Cook the onions, tomatoes, garlic and chilli powder in the pan for 7 min and roll the skewers in it for 3 min.
  - fr: Servez dans la baguette, avec toute la sauce.
    en: Serve in the baguette, with all the sauce.
