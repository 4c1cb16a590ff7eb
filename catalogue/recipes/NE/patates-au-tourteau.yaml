title: {fr: Patates douces au tourteau d’arachide, en: Sweet potatoes with kuli-kuli}
aliases: [dankali]
summary:
  fr: Des patates bouillies, roulées dans le kuli-kuli pilé et l’huile à l’oignon, un dîner simple d’après la récolte.
  en: Boiled sweet potatoes rolled in pounded kuli-kuli and onion oil, a simple dinner after the harvest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: crown, base: tubers cream, toppings: [onion caramel], finish: spice}
ingredients:
  - 1.3 kg sweet_potato
  - 80 g kuli_kuli
  - 0.5 tsp chilli_powder optional
  - 1 onion | haché | chopped
  - 3 tbsp peanut_oil
  - salt
steps:
  - fr: Pelez les patates douces, coupez-les en gros tronçons et cuisez-les 18 min à l’eau salée, jusqu’à ce qu’elles soient tendres.
    en: Peel the sweet potatoes, cut them into thick chunks and cook in salted water for 18 min, until tender.
  - fr: Pendant ce temps, faites blondir l’oignon 8 min dans l’huile et pilez le kuli-kuli avec le piment et un peu de sel.
    en: Meanwhile, fry the onion in the oil for 8 min, until pale gold, and pound the kuli-kuli with the chilli and a little salt.
  - fr: Égouttez les patates, secouez-les dans la marmite avec l’oignon et son huile et poudrez-les de kuli-kuli.
    en: Drain the sweet potatoes, shake them in the pot with the onion and its oil and dust them with the kuli-kuli.
