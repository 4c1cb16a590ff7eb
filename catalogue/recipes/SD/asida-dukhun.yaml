title: {fr: Assida de mil, en: Millet aseeda}
aliases: [aseedat dukhun, عصيدة دخن]
summary:
  fr: La pâte de mil du Darfour et du Kordofan, plus grise et plus parfumée que celle de sorgho.
  en: The stiff millet porridge of Darfur and Kordofan, greyer and more fragrant than the sorghum kind.
type: side
servings: 4
minutes: 30
frequency: regional
keeps: 1
art: {vessel: calabash, plating: pool, base: ball khaki}
ingredients:
  - 340 g millet_flour
  - 1.1 l water
  - 0.5 tsp salt
steps:
  - fr: Faites tiédir l’eau avec le sel, fouettez-y un tiers de la farine de mil et amenez à ébullition en remuant.
    en: Warm the water with the salt, whisk in a third of the millet flour and stir up to the boil.
  - fr: Baissez le feu, incorporez le reste et écrasez la pâte contre la paroi pendant 15 min, jusqu’à ce qu’elle fasse bloc.
    en: Lower the heat, work in the rest and press the mixture against the side for 15 min, until it forms one mass.
  - fr: Faites-la rouler dans une écuelle humide pour l’arrondir et laissez-la raffermir 5 min.
    en: Roll it round a damp bowl to shape it and let it firm up for 5 min.
