title: {fr: Plantains bouillis, en: Boiled plantains}
aliases: [plantain vapeur]
summary:
  fr: "Le complément le plus simple des sauces et des légumes : du plantain juste mûr, cuit à l’eau."
  en: The simplest partner for sauces and greens, just-ripe plantain cooked in water.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pile, toppings: [whole_plantain yellow]}
ingredients:
  - 5 ripe_plantain | jaunes et fermes | yellow and firm
  - 1.5 l water
  - 0.5 tsp salt
steps:
  - fr: Ôtez les bouts des plantains, fendez la peau sur la longueur et retirez-la. Coupez chaque doigt en deux.
    en: Top and tail the plantains, slit the skin lengthways and pull it off. Cut each one in half.
  - fr: Plongez-les dans l’eau bouillante avec le sel et laissez cuire 20 min, jusqu’à ce qu’ils soient jaune vif et tendres. Égouttez au moment de servir.
    en: Lower them into the boiling water with the salt and cook for 20 min, until bright yellow and tender. Drain just before serving.
