title: {fr: Agbéli, en: Agbeli}
summary:
  fr: La pâte de manioc fermenté du Mono, gluante et un peu aigre, servie avec le gombo.
  en: The fermented cassava dough of the Mono region, sticky and a little sour, served with okra.
type: side
servings: 4
minutes: 30
frequency: regional
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 700 g cassava_dough
  - 650 ml water
steps:
  - fr: Allongez la pâte de manioc avec l’eau jusqu’à obtenir un liquide épais et débarrassez-la de ses fibres à la passoire.
    en: Let the cassava dough down with the water to a thick liquid and rid it of fibres in a strainer.
  - fr: Tournez-la 20 min sur feu moyen, de plus en plus fort à mesure qu’elle épaissit. Servez quand elle est vitreuse jusqu’au cœur.
    en: Stir it for 20 min on medium heat, harder and harder as it thickens. Serve once it is glassy to the centre.
