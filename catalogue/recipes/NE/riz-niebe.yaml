title: {fr: Riz au niébé et à l’oignon frit, en: Rice and beans with fried onion}
aliases: [riz haricot]
summary:
  fr: Le déjeuner de rue le plus simple de Niamey, parfumé par une profusion d’oignons violets de Galmi.
  en: Niamey’s simplest street lunch, flavoured by a profusion of purple Galmi onions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 1
goes_with: [ne-kopto]
same_as: bf-benga
art: {vessel: enamel, plating: crown, base: rice tan, toppings: [onion brown, beans cream], finish: spice}
ingredients:
  - 220 g black_eyed_peas
  - 200 g rice
  - 1 pinch potash | natron | natron
  - 4 red_onion
  - 4 tbsp peanut_oil
  - 1 tbsp suya_spice optional | yaji | yaji
  - salt
steps:
  - fr: Faites bouillir le niébé à grande eau avec la potasse, 10 min sur feu vif, et continuez 30 min sur feu moyen, jusqu’à ce qu’il soit presque tendre.
    en: Boil the black-eyed beans in ample water with the potash, 10 min over high heat, and continue for 30 min over medium heat, until almost tender.
  - fr: Salez, versez le riz et retirez ou ajoutez de l’eau pour qu’elle le recouvre d’un doigt, puis cuisez 22 min à couvert et à feu doux.
    en: Season, add the rice and pour off or add water so that it is covered by a finger’s width, then cook on low under a lid for 22 min.
  - fr: Pendant ce temps, faites confire les oignons émincés 20 min dans l’huile, jusqu’à ce qu’ils soient bruns et sucrés.
    en: Meanwhile, stew the sliced onions in the oil for 20 min, until brown and sweet.
  - fr: Répandez-les sur le plat avec leur huile et saupoudrez d’épices à suya.
    en: Spread them over the dish with their oil and sprinkle with the suya spice.
