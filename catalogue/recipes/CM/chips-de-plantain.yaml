title: {fr: Chips de plantain, en: Plantain crisps}
aliases: [plantain chips]
summary:
  fr: Longs rubans de plantain vert frits, tendus aux fenêtres des cars sur l’axe Douala-Yaoundé.
  en: Long fried ribbons of green plantain, held up to coach windows on the Douala to Yaoundé road.
type: snack
servings: 4
minutes: 40
frequency: sometimes
keeps: 5
same_as: ci-chips-de-banane
art: {vessel: basket, plating: pile, toppings: [chips yellow]}
ingredients:
  - 3 green_plantain
  - 750 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Incisez la peau des plantains dans la longueur et décollez-la avec le pouce.
    en: Score the plantain skins lengthways and prise them off with your thumb.
  - fr: Taillez des rubans très fins à la mandoline et épongez-les.
    en: Shave very thin ribbons on a mandoline and pat them dry.
  - fr: Glissez-les un à un dans l’huile à 170 °C et comptez 3 min par fournée, jusqu’à ce que les bulles se calment.
    en: Slip them one by one into the oil at 170 °C and allow 3 min per batch, until the bubbling dies down.
  - fr: Salez aussitôt et laissez refroidir à plat.
    en: Salt at once and cool in a single layer.
