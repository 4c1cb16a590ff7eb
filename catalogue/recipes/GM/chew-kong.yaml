title: {fr: Chew kong, en: Chew kong}
aliases: [chew i kong, chu kong]
summary:
  fr: Ragoût de silure du fleuve à l’huile de palme et au tamarin, servi à midi sur du riz blanc.
  en: River catfish stewed in palm oil with tamarind, served over white rice at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
starch: {side: ci-riz-blanc, dish: {fr: Chew kong, en: Chew kong}, alternatives: [gn-fonio-nature, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion red orange, toppings: [fish_steak, cassava orange]}
ingredients:
  - 800 g catfish | en darnes | in steaks
  - 1 lime
  - 4 tbsp palm_oil
  - 3 onion | émincés | sliced
  - 2 tbsp tomato_paste
  - 1 sweet_potato | pelée, en rondelles épaisses | peeled, thickly sliced
  - 15 g tamarind | sans noyaux | stoned
  - 1 scotch_bonnet optional
  - 400 g rice for_starch
  - salt
steps:
  - fr: Frottez le silure avec du sel et le citron vert, rincez-le et séchez-le.
    en: Scour the catfish with salt and the lime, rinse and dry it.
  - fr: Raffermissez-le 3 min par face dans l’huile de palme chaude et sortez-le. Faites-y cuire les oignons et le concentré de tomate 8 min.
    en: Firm it in the hot palm oil for 3 min a side and lift it out. Cook the onions and tomato purée there for 8 min.
  - fr: Ajoutez la patate douce, le tamarin, le piment entier et de l’eau à hauteur. Laissez mijoter 15 min, remettez le poisson et poursuivez 10 min.
    en: Add the sweet potato, tamarind, whole Scotch bonnet and water to cover. Simmer for 15 min, return the fish and cook for another 10 min.
  - fr: Pendant ce temps, faites bouillir le riz 12 min à l’eau salée, égouttez-le et laissez-le sécher sous le couvercle avant de le napper.
    en: Meanwhile, boil the rice in salted water for 12 min, drain it and let it dry under the lid before saucing.
    for_starch: true
