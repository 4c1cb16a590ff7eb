title: {fr: Salade de betteraves au chutney, en: Beetroot salad with chutney}
aliases: [beetslaai]
summary:
  fr: Betteraves aigres-douces à l’oignon, la tache pourpre de toutes les assiettes de fête.
  en: Sweet-sour beetroot with onion, the purple patch on every celebration plate.
type: side
servings: 6
minutes: 90
frequency: everyday
keeps: 4
art: {vessel: bowl, plating: pool, base: salad purple, toppings: [onion]}
ingredients:
  - 5 beetroot
  - 1 onion
  - 4 tbsp vinegar
  - 3 tbsp chutney
  - salt
steps:
  - fr: Faites bouillir les betteraves entières 45 min, sans couper leur racine pour qu’elles gardent leur couleur.
    en: Boil the beetroot whole for 45 min, leaving the roots on so they keep their colour.
  - fr: Faites glisser leur peau sous l’eau froide et tranchez-les finement, de même que l’oignon.
    en: Slide off their skins under cold water and slice them thinly, and the onion too.
  - fr: Mélangez-les encore tièdes avec le vinaigre, le chutney et du sel et laissez mariner 30 min.
    en: Toss while still warm with the vinegar, chutney and salt and leave to steep for 30 min.
