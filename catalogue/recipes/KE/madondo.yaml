title: {fr: Chapati madondo, en: Chapati madondo}
aliases: [chapo madondo, madondo]
summary:
  fr: Haricots rouges en sauce et chapati, le déjeuner des ouvriers dans les cantines de tôle de Nairobi.
  en: Stewed red beans and chapati, the workers’ lunch in Nairobi’s tin-roofed canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
freezes: true
starch: {side: ke-chapati-nature, dish: {fr: Madondo, en: Madondo}, alternatives: [tz-wali-mweupe, ke-ugali]}
advance:
  hours: 8
  fr: La veille, mettez les haricots rouges à tremper dans un grand volume d’eau froide.
  en: The day before, put the kidney beans to soak in plenty of cold water.
art: {vessel: enamel, plating: beside, base: chapati, sauce: beans crimson, toppings: [pepper green]}
ingredients:
  - 1 red_onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 2 tbsp vegetable_oil
  - 3 tomato | hachées | chopped
  - 1 tsp paprika
  - 250 g kidney_beans
  - 250 ml water
  - 3 tbsp fresh_coriander
  - 4 chapati for_starch
  - salt
steps:
  - fr: Égouttez les haricots et couvrez-les d’eau fraîche. Faites-les bouillir fort 10 min, puis doucement 55 min, jusqu’à ce qu’ils s’écrasent entre les doigts.
    en: Drain the beans and cover with fresh water. Boil hard for 10 min, then gently for 55 min, until they squash between your fingers.
  - fr: Faites revenir l’oignon et le poivron vert dans l’huile 4 min, puis laissez cuire à couvert 5 min avec les tomates, le paprika et du sel.
    en: Fry the onion and green pepper in the oil for 4 min, then cook, covered, for 5 min with the tomatoes, paprika and salt.
  - fr: Ajoutez les haricots égouttés et l’eau mesurée ; faites bouillir 10 min en en pressant quelques-uns contre la paroi. Finissez par la coriandre.
    en: Add the drained beans and the measured water; boil for 10 min, pressing a few against the side. Finish with the coriander.
  - fr: Réchauffez les chapatis et coupez-les en rubans au-dessus des bols.
    en: Heat the chapatis and cut them into ribbons over the bowls.
    for_starch: true
