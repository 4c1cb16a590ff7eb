title: {fr: Sole frite et alloco, en: Fried sole with alloco}
aliases: [alloco poisson]
summary:
  fr: Sole croustillante, plantain frit et oignons vinaigrés, le dîner d’allocodrome par excellence.
  en: Crisp sole, fried plantain and vinegared onions, the classic dinner at an alloco food court.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 0
goes_with: [ci-puree-de-piment]
art: {vessel: enamel, plating: beside, sauce: onion red, toppings: [fish gold, plantain caramel, lime]}
ingredients:
  - 4 sole | vidées et grattées | gutted and scaled
  - 4 ripe_plantain
  - 1 lime
  - 2 clove garlic
  - 40 g wheat_flour
  - 750 ml vegetable_oil for_frying
  - 1 onion
  - 2 tomato
  - 1 tbsp vinegar
  - salt
steps:
  - fr: Quadrillez les soles au couteau et frottez-les d’ail écrasé, de jus de citron vert et de sel.
    en: Criss-cross the soles with a knife and rub with crushed garlic, lime juice and salt.
  - fr: Émincez l’oignon et les tomates et laissez-les macérer dans le vinaigre.
    en: Slice the onion and tomatoes and leave them to steep in the vinegar.
  - fr: Dorez d’abord les plantains pelés, en dés, 6 min par fournée dans l’huile à 170 °C, pour qu’ils ne prennent pas le goût du poisson. Égouttez bien.
    en: Fry the peeled, diced plantains first, 6 min per batch in the oil at 170 °C, so that they do not taste of fish. Drain well.
  - fr: Essuyez les soles, passez-les dans la farine et faites-les frire 7 min par fournée, jusqu’à ce que les nageoires craquent. Servez sous les oignons, l’alloco autour.
    en: Wipe the soles, dip them in the flour and fry for 7 min per batch, until the fins snap. Serve under the onions, ringed with plantain.
