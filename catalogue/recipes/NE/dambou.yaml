title: {fr: Dambou, en: Dambou}
aliases: [dambu, dambou kopto]
summary:
  fr: Semoule de riz cuite à la vapeur avec du moringa, le plat zarma des baptêmes comme des midis de Niamey.
  en: Cracked rice steamed with moringa, the Zarma dish of naming days and Niamey lunchtimes alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
occasions: [ceremony]
keeps: 1
goes_with: [ne-lemou-hari]
art: {vessel: enamel, plating: crown, base: couscous cream, toppings: [leaves dark_green, onion, chilli], finish: herbs}
ingredients:
  - 320 g broken_rice
  - 250 g moringa_leaves | effeuillées | stripped
  - 2 onion | émincés | sliced
  - 1 red_chilli optional | haché | chopped
  - 4 tbsp peanut_oil
  - salt
steps:
  - fr: Lavez le riz, séchez-le dans un linge et concassez-le au mixeur en grosse semoule. Humectez-le et cuisez-le 25 min au couscoussier.
    en: Wash the rice, dry it in a cloth and crack it to coarse grits in a blender. Dampen it and cook in a steamer for 25 min.
  - fr: Pendant ce temps, faites bouillir le moringa 15 min et pressez-le.
    en: Meanwhile, boil the moringa leaves for 15 min and squeeze them out.
  - fr: Égrenez le riz en l’aspergeant généreusement d’eau salée. Mêlez-y les feuilles et la moitié des oignons et remettez 25 min à la vapeur, jusqu’à ce qu’il soit tendre.
    en: Break up the rice, sprinkling it generously with salted water. Mix in the leaves and half the onions and steam for another 25 min, until tender.
  - fr: Faites dorer le reste des oignons et le piment 8 min dans l’huile et versez le tout sur le dambou en le soulevant.
    en: Brown the remaining onions and the chilli in the oil for 8 min and toss it all through the dambou.
