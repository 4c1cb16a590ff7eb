title: {fr: Kabato, en: Kabato}
aliases: [cabato]
summary:
  fr: La pâte de maïs du nord ivoirien, dressée à la louche, pour les sauces de gombo et de feuilles.
  en: The maize paste of northern Côte d’Ivoire, shaped with a ladle, for okra and leaf sauces.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 340 g maize_flour
  - 1.3 l water
steps:
  - fr: Mouillez à froid un tiers de la farine de maïs, jetez-les dans le reste de l’eau bouillante et remuez 5 min.
    en: Wet a third of the maize flour with cold water, tip into the rest of the water, boiling, and stir for 5 min.
  - fr: Ajoutez ce qui reste de farine et fouettez au bâton 12 min à petit feu, jusqu’à ce que le kabato ne colle plus à un doigt mouillé.
    en: Add what is left of the flour and whip with a stick for 12 min on a low flame, until the kabato no longer clings to a wet finger.
  - fr: Déposez-le louche après louche dans un plat humide et laissez-le raffermir 5 min.
    en: Lay it ladle by ladle in a damp dish and let it firm up for 5 min.
