title: {fr: Chips de banane plantain, en: Plantain ribbon crisps}
summary:
  fr: Longs rubans de plantain frits, vendus en sachets aux feux rouges.
  en: Long fried ribbons of plantain, sold in bags at traffic lights.
type: snack
servings: 4
minutes: 35
frequency: sometimes
keeps: 5
art: {vessel: basket, plating: pile, toppings: [chips yellow]}
ingredients:
  - 3 green_plantain
  - 600 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Incisez la peau des plantains sur la longueur, décollez-la et tirez de fins rubans à la mandoline.
    en: Slit the plantain skins lengthways, lever them off and shave thin ribbons on a mandoline.
  - fr: Lâchez-les un à un dans l’huile à 170 °C, pour qu’ils ne collent pas, et laissez-les 3 min par fournée, jusqu’à ce que le bouillonnement cesse. Égouttez bien.
    en: Drop them one by one into the oil at 170 °C so that they do not stick, and leave for 3 min per batch, until the bubbling dies down. Drain well.
  - fr: Salez à la sortie et laissez refroidir à plat avant d’ensacher.
    en: Salt as they come out and cool flat before bagging.
