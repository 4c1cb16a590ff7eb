title: {fr: Émakoumé, en: Émakoumé}
aliases: [éma koumé]
summary:
  fr: L’akoumé de pâte de maïs fermentée, lisse et acidulé, préféré avec les sauces gluantes.
  en: Akoumé made from fermented maize dough, smooth and sourish, preferred with slippery sauces.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 650 g fermented_maize_dough
  - 850 ml water
steps:
  - fr: Défaites la pâte de maïs fermentée dans l’eau froide et passez-la au tamis dans une marmite.
    en: Break the fermented maize dough up in the cold water and sieve it into a pot.
  - fr: Remuez sur feu moyen jusqu’à ce qu’elle prenne, puis battez-la 18 min à feu doux. Répartissez dans des bols humides et démoulez tiède.
    en: Stir on medium heat until it sets, then beat it for 18 min on low. Share between damp bowls and turn out while warm.
