title: {fr: Setampo, en: Setampo}
summary:
  fr: Maïs concassé et haricots cuits avec des os de mouton, la marmite des journées de gel.
  en: Samp and beans cooked with mutton bones, the pot for frosty days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
advance:
  hours: 8
  fr: Mettez le maïs concassé et les haricots dans l’eau froide dès la veille.
  en: Put the samp and beans in cold water the night before.
art: {vessel: pot, plating: pool, base: beans beige, toppings: [meat]}
ingredients:
  - 300 g samp
  - 120 g kidney_beans | ou haricots marbrés | or sugar beans
  - 350 g lamb | collier, avec l’os | neck, on the bone
  - 1 onion | haché | chopped
  - 2 l water
  - salt
steps:
  - fr: Égouttez le maïs et les haricots et faites-les bouillir à plein feu 10 min dans l’eau mesurée.
    en: Drain the samp and beans and boil them at full heat in the measured water for 10 min.
  - fr: Enfoncez-y le mouton et l’oignon, baissez le feu et laissez 2 h, en décollant le fond et en rajoutant de l’eau au besoin.
    en: Push in the lamb and onion, lower the heat and leave for 2 h, loosening the bottom and adding water as needed.
  - fr: Retirez les os, remettez la viande effilochée, salez et tournez jusqu’à ce que tout soit crémeux.
    en: Take out the bones, put back the shredded meat, season and stir until it is all creamy.
