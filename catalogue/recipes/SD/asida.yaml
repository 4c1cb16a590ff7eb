title: {fr: Assida, en: Aseeda}
aliases: [asida, lugma, عصيدة, لقمة]
summary:
  fr: Dôme de pâte de sorgho, ici sans fermentation, que l’on entoure de sauce et que l’on entame avec les doigts.
  en: A dome of stiff sorghum porridge, unfermented here, ringed with sauce and eaten with the fingers.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pool, base: ball beige}
ingredients:
  - 340 g sorghum_flour
  - 1.2 l water
  - 0.5 tsp salt
steps:
  - fr: Délayez la moitié de la farine de sorgho dans un tiers de l’eau, froide. Faites bouillir le reste de l’eau avec le sel.
    en: Mix half the sorghum flour into a third of the water, cold. Boil the rest of the water with the salt.
  - fr: Versez-y la farine délayée et tournez 5 min à feu moyen, jusqu’à obtenir une bouillie lisse.
    en: Pour in the slaked flour and stir for 5 min over medium heat, to a smooth gruel.
  - fr: Ajoutez le reste de farine par poignées et travaillez 15 min au bâton, à feu doux, jusqu’à ce que la pâte ne colle plus à un doigt mouillé.
    en: Add the remaining flour by the handful and work with a stick for 15 min over low heat, until it no longer clings to a wet finger.
  - fr: Tassez dans un saladier mouillé, laissez prendre 5 min et démoulez dans un plat creux.
    en: Pack into a wet bowl, leave to set for 5 min and unmould into a deep dish.
