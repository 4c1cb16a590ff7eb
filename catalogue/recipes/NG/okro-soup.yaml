title: {fr: Ila alasepo, en: Ila alasepo}
aliases: [okro soup, okra soup, ila asepo, sauce gombo]
summary:
  fr: Sauce de gombos croquants et de maquereau cuite dans une seule marmite, pour un dîner yoruba vite prêt.
  en: One-pot soup of crunchy okra and mackerel, a Yoruba supper that is soon on the table.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: ng-eba, dish: {fr: Ila alasepo, en: Ila alasepo}, alternatives: [ng-amala, ng-poundo, ng-pounded-yam, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: okra green orange, toppings: [fish_steak, okra]}
ingredients:
  - 450 g okra
  - 400 g mackerel | vidé, en tronçons | gutted, in steaks
  - 1 red_pepper
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 1 tbsp soumbala | iru | iru
  - 1 tbsp ground_crayfish
  - 500 ml water | pour la sauce | for the soup
  - 320 g gari for_starch
  - salt
steps:
  - fr: Hachez le poivron et le piment et faites-les bouillir 5 min dans l’eau avec l’huile de palme, le soumbala, la poudre de crevettes et du sel.
    en: Chop the red pepper and Scotch bonnet and boil for 5 min in the water with the palm oil, locust beans, ground crayfish and salt.
  - fr: Pochez-y le maquereau 8 min, puis sortez-le sans le briser.
    en: Poach the mackerel in it for 8 min, then lift it out whole.
  - fr: Pendant ce temps, râpez la moitié des gombos et coupez les autres en rondelles.
    en: Meanwhile, grate half the okra and slice the rest into rounds.
  - fr: Cuisez les gombos 5 min dans le bouillon, à découvert pour qu’ils restent verts, et remettez le poisson.
    en: Cook the okra in the broth for 5 min, uncovered so that it stays green, and return the fish.
  - fr: Couvrez tout juste le gari d’eau bouillante, tournez-le en pâte ferme et servez-le à côté.
    en: Barely cover the gari with boiling water, stir it to a firm dough and serve it alongside.
    for_starch: true
