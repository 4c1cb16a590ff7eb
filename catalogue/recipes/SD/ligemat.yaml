title: {fr: Ligemat, en: Ligemat}
aliases: [zalabia soudanaise, legemat, لقيمات]
summary:
  fr: Beignets ronds poudrés de sucre, que les marchandes de thé font frire au lever du jour.
  en: Round doughnuts dusted with sugar, fried at daybreak by the tea ladies.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 90
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [sd-shai-laban]
art: {vessel: enamel, plating: pile, toppings: [fritter gold], finish: sugar}
ingredients:
  - 350 g wheat_flour
  - 1.5 tsp dried_yeast
  - 60 g yoghurt
  - 280 ml water | tiède | warm
  - 0.5 tsp salt
  - 600 ml vegetable_oil for_frying
  - 4 tbsp icing_sugar
steps:
  - fr: Battez à la main la farine, la levure, le yaourt, le sel et l’eau pendant 5 min, jusqu’à obtenir une pâte molle et filante.
    en: Slap the flour, yeast, yoghurt, salt and water together by hand for 5 min, into a slack, stringy dough.
  - fr: "Laissez reposer 1 h à couvert : elle doit être criblée de bulles."
    en: "Leave, covered, for 1 h: it should be riddled with bubbles."
  - fr: Pincez-en des morceaux, doigts mouillés, et laissez-les tomber dans l’huile à 175 °C. Brassez 4 min par fournée, pour une couleur égale.
    en: Pinch off pieces with wet fingers and drop into the oil at 175 °C. Keep them moving for 4 min per batch, for an even colour.
  - fr: Égouttez et secouez le sucre glace par-dessus.
    en: Drain and shake the icing sugar over them.
