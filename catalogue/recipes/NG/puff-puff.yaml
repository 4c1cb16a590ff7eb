title: {fr: Puff-puff, en: Puff-puff}
aliases: [pof pof]
summary:
  fr: Petites boules de pâte levée à la muscade, vedettes des plateaux de « small chops » aux mariages.
  en: Little nutmeg-scented yeast fritters, the star of the small chops tray at weddings.
type: snack
servings: 6
minutes: 95
frequency: sometimes
occasions: [ceremony, iftar]
keeps: 0
same_as: ci-gbofloto
art: {vessel: enamel, plating: pile, toppings: [fritter gold]}
ingredients:
  - 350 g wheat_flour
  - 90 g sugar
  - 1 sachet dried_yeast
  - 0.5 tsp nutmeg
  - 330 ml water | tiède | lukewarm
  - 1 pinch salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Réunissez la farine, le sucre, la levure, la muscade et le sel. Versez l’eau et battez à la main 3 min, en pâte collante et coulante.
    en: Combine the flour, sugar, yeast, nutmeg and salt. Pour in the water and beat by hand for 3 min to a sticky, loose batter.
  - fr: Couvrez et laissez 1 h au chaud ; la surface doit être criblée de bulles.
    en: Cover and leave somewhere warm for 1 h; the surface should be full of bubbles.
  - fr: Chauffez l’huile à 170 °C. Serrez de la pâte dans votre poing mouillé et laissez tomber, tout près de la surface, la bille qui sort entre le pouce et l’index.
    en: Heat the oil to 170 °C. Squeeze some batter in a wet fist and, close to the surface, drop in the ball that pops out between thumb and forefinger.
  - fr: Faites rouler les boules 5 min par fournée, jusqu’à obtenir un brun doré uniforme, et égouttez-les dans une passoire.
    en: Roll the balls about for 5 min per batch, until evenly golden brown, and drain in a colander.
