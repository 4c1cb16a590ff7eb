title: {fr: Beignets de crevettes, en: Prawn fritters}
summary:
  fr: Crevettes en pâte gonflée, tenues par la queue, qui circulent sur les plateaux des mariages.
  en: Prawns in puffed batter, held by the tail, passed round on trays at weddings.
type: starter
servings: 4
minutes: 45
frequency: rare
occasions: [ceremony]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [fritter gold, prawn, lime]}
ingredients:
  - 400 g prawns
  - 2 clove garlic | râpé | grated
  - 1 lime
  - 130 g wheat_flour
  - 1 tsp baking_powder
  - 1 egg
  - 120 ml water | très froide | very cold
  - 600 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Décortiquez les crevettes en gardant la queue et laissez-les mariner 10 min avec l’ail, du sel et le zeste du citron vert.
    en: Peel the prawns except for the tails and leave them for 10 min with the garlic, salt and lime zest.
  - fr: Battez la farine, la levure chimique, l’œuf et l’eau en une pâte qui nappe le doigt.
    en: Beat the flour, baking powder, egg and water to a batter that coats a finger.
  - fr: Trempez-y les crevettes en les tenant par la queue et faites-les frire dans l’huile à 180 °C, 3 min par fournée, jusqu’à ce que la pâte gonfle et blondisse.
    en: Dip the prawns, holding them by the tail, and fry in the oil at 180 °C for 3 min per batch, until the batter is puffed and pale gold.
  - fr: Épongez et servez avec le citron vert en quartiers.
    en: Blot and serve with the lime in wedges.
