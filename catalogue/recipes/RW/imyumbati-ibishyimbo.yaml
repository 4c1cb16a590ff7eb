title: {fr: Manioc et haricots, en: Cassava and beans}
aliases: [imyumbati n’ibishyimbo, imyumbati igeretse]
summary:
  fr: Manioc doux fini dans la marmite de haricots, presque sans assaisonnement, avec une tasse de lait chaud.
  en: Sweet cassava finished in the bean pot, barely seasoned, with a cup of warm milk.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 2
same_as: bi-imyumbati
advance:
  hours: 8
  fr: Mettez les haricots rouges sous l’eau froide avant de vous coucher.
  en: Put the kidney beans under cold water before you go to bed.
art: {vessel: pot, plating: pool, sauce: beans brown, toppings: [cassava]}
ingredients:
  - 220 g kidney_beans
  - 800 g cassava
  - 4 spring_onion | ciselés | chopped
  - 1 tbsp vegetable_oil
  - 600 ml milk optional
  - salt
steps:
  - fr: Remplacez l’eau des haricots, faites-les bouillir vivement 10 min et laissez-les cuire 55 min à petit feu.
    en: Replace the water on the beans, boil them briskly for 10 min and cook for 55 min on a low flame.
  - fr: Pendant ce temps, pelez le manioc, retirez sa mèche centrale et faites-le bouillir à part 22 min, en gros morceaux, jusqu’à ce qu’il soit tendre. Jetez son eau.
    en: Meanwhile, peel the cassava, cut out its core and boil it separately for 22 min, in big pieces, until soft. Discard its water.
  - fr: Posez le manioc sur les haricots avec les oignons verts, l’huile et du sel. Couvrez et cuisez 18 min, le temps qu’il boive le jus brun.
    en: Lay the cassava on the beans with the spring onions, oil and salt. Cover and cook for 18 min, while it soaks up the brown liquid.
  - fr: Mélangez grossièrement et servez avec le lait, chauffé, dans des tasses.
    en: Mix roughly and serve with the milk, heated, in cups.
