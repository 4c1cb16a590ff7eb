disinfect_produce:
  questions:
    - Désinfecter la salade
    - Désinfecter les crudités
    - Désinfecter les légumes
    - Laver la salade à la javel
    - Combien de gouttes de javel ?
    - Laver au permanganate
    - Laver les légumes au vinaigre
    - Wash vegetables with salt or vinegar
    - Disinfect vegetables
    - Wash vegetables with bleach
    - Vegetables during cholera
  fr: "L’essentiel est de les laver feuille à feuille à l’eau potable : ni le sel, ni le vinaigre, ni le permanganate ne tuent tous les microbes. N’employez un produit chloré que si son étiquette le prévoit pour les aliments, à la dose indiquée, sans le mélanger au vinaigre, puis rincez. En période de choléra ou si l’eau est douteuse, épluchez ou cuisez tout."
  en: "What matters most is washing them leaf by leaf in drinking water: salt, vinegar and permanganate don’t kill every germ. Use a chlorine product only if its label says it is for food, at the stated dose and never mixed with vinegar, then rinse. During cholera or if the water is doubtful, peel or cook everything."

stored_water:
  questions:
    - L’eau des jerricans est bonne combien de temps ?
    - Conserver l’eau en bidon
    - How long does stored water keep?
    - Cook with rainwater
    - Eau de la citerne
    - Is tank water ok?
    - Boire l’eau de pluie
  fr: Faites bouillir 1 min à gros bouillons une eau de pluie, de citerne ou de bidon dont vous n’êtes pas sûr, avant de la boire ou d’y laver des crudités. Gardez l’eau à l’ombre, dans un bidon alimentaire propre et fermé, et versez-la sans y plonger de gobelet. Jetez-la si elle verdit ou sent.
  en: Bring rainwater, tank water or stored water that you are unsure of to a rolling boil for 1 min before drinking it or washing salad in it. Keep water in the shade in a clean, closed food-grade container, and pour it out rather than dipping a cup in. Discard it if it turns green or smells.

boil_packaged_milk:
  questions:
    - Faut-il bouillir le lait en sachet ?
    - Bouillir le lait pasteurisé
    - Should I boil packet milk?
    - Boil UHT milk
  fr: Ce n’est pas nécessaire pour un lait UHT, ni pour un lait pasteurisé resté au froid et dans sa date. Faites bouillir un lait vendu en vrac ou sans étiquette. Jetez un sachet gonflé, aigre ou resté des heures à la chaleur.
  en: There is no need for UHT milk, or for pasteurised milk that has stayed cold and is in date. Boil milk that is sold loose or unlabelled. Discard a sachet that is swollen, sour or has spent hours in the heat.

thaw_time:
  questions:
    - How long does chicken take to defrost?
    - How long to thaw meat?
    - Combien de temps pour décongeler une dinde ?
    - Temps de décongélation
  fr: "Au frigo, comptez 10 à 12 h par kilo : une nuit pour des morceaux, 1 jour pour un poulet et 2 à 3 jours pour une dinde. Dans l’eau froide changée toutes les 30 min, en sachet fermé, il faut environ 1 h par kilo. Dans ce cas, cuisinez aussitôt."
  en: "In the fridge, allow 10 to 12 hours a kilo: overnight for pieces, 1 day for a chicken and 2 to 3 days for a turkey. In cold water changed every 30 min, in a sealed bag, it takes about 1 hour a kilo. In that case, cook it straight away."

interrupted_cooking:
  questions:
    - Le gaz vient de finir en pleine cuisson
    - Plus de gaz en pleine cuisson du poulet
    - Gas ran out while cooking
    - Gas finished halfway
    - Half cook chicken and finish later
    - Cuire la viande à moitié et finir plus tard
  fr: "Terminez la cuisson tout de suite sur un autre feu, et dehors si c’est du charbon. Une viande à moitié cuite qui tiédit est idéale pour les bactéries. Ne la mettez pas de côté pour plus tard : portez-la à 74 °C à cœur, et jetez-la si elle a attendu plus de 2 h."
  en: "Finish cooking straight away on another heat source, outdoors if it is charcoal. Half-cooked meat that sits warm is ideal for bacteria. Don’t set it aside for later: bring it to 74 °C inside, and discard it if it has waited over 2 hours."

unattended_pot:
  questions:
    - Laisser sur le feu la nuit
    - Laisser mijoter sans surveillance
    - Leave a pot simmering while I sleep
    - Leave the stove unattended
  fr: "Non, ne laissez jamais une flamme allumée en dormant ou en sortant : il y a un risque d’incendie, de fuite de gaz et de monoxyde de carbone. Terminez la cuisson avant, puis mettez le plat au frigo. Seule une mijoteuse électrique est faite pour cuire sans surveillance."
  en: "No, never leave a flame on while you sleep or go out: it risks fire, a gas leak and carbon monoxide. Finish cooking first, then refrigerate the dish. Only an electric slow cooker is made to run unattended."

rare_meat:
  questions:
    - Can I eat steak rare?
    - Serve meat rare
    - Is rare beef safe?
    - Manger la viande saignante
    - Steak saignant, c’est risqué ?
  fr: "Le repère sûr pour une pièce entière de bœuf ou d’agneau est 63 °C à cœur, avec 3 min de repos : elle reste rosée. Plus saignante, elle présente un risque, même très fraîche. Cuisez toujours à cœur la viande hachée, la volaille, le porc, les abats et toute viande non inspectée."
  en: "The safe mark for a whole cut of beef or lamb is 63 °C inside, with a 3 min rest: it stays pink. Any rarer carries a risk, however fresh it is. Always cook mince, poultry, pork, offal and any uninspected meat right through."

freezing_and_germs:
  questions:
    - Does freezing kill bacteria?
    - Does freezing kill germs?
    - Does freezing kill parasites?
    - La congélation tue les microbes ?
    - Le froid tue les bactéries ?
  fr: "Non : le froid endort les bactéries, qui repartent à la décongélation. Un congélateur de maison ne tue pas non plus tous les parasites. Congelez seulement des aliments encore frais, et cuisez-les bien ensuite."
  en: "No: cold only pauses bacteria, and they start again on thawing. A home freezer does not kill every parasite either. Freeze only food that is still fresh, and cook it well afterwards."

raw_vegetables:
  questions:
    - Can I eat okra raw?
    - Manger la patate douce crue
    - Which vegetables can be eaten raw?
    - Manger les épinards crus
    - Raw garden eggs
  fr: Le gombo, les jeunes épinards, l’aubergine africaine et le plantain bien mûr se mangent crus, lavés à l’eau potable ; la patate douce aussi, mais elle se digère mal. Cuisez toujours le manioc, le taro et leurs feuilles, l’igname, la pomme de terre et les haricots. Cuisez aussi toute feuille que vous ne connaissez pas.
  en: Okra, young spinach, garden eggs and fully ripe plantain can be eaten raw, washed in drinking water; so can sweet potato, though it is hard to digest. Always cook cassava, taro and their leaves, yam, potatoes and beans. Cook any leaf that you don’t know, too.

reheat_greens:
  questions:
    - Peut-on réchauffer les épinards ?
    - Is reheating greens harmful?
    - Reheat leafy greens
    - Réchauffer les légumes
  fr: Les légumes cuits se réchauffent une seule fois, s’ils ont été mis au frigo dans les 2 h. Chauffez-les jusqu’à ce qu’ils fument à cœur. Pour un bébé, servez plutôt des feuilles tout juste cuites, car leurs nitrates se transforment en attendant.
  en: Cooked vegetables can be reheated once, if they were refrigerated within 2 hours. Heat them until steaming throughout. For a baby, serve greens freshly cooked instead, as their nitrates change on standing.

microwave_safety:
  questions:
    - Le micro-ondes détruit les vitamines ?
    - Le micro-ondes est dangereux ?
    - Is microwaved food safe?
    - Does the microwave destroy nutrients?
    - Microwave and cancer
  fr: "Le micro-ondes est sans danger pour les aliments et garde les vitamines au moins aussi bien que l’eau bouillante. Il chauffe de façon inégale : remuez à mi-temps et laissez reposer 1 min. Prenez du verre ou de la céramique."
  en: "A microwave does not make food harmful, and keeps vitamins at least as well as boiling does. It heats unevenly: stir halfway and let the dish stand for 1 min. Use glass or ceramic."

street_food:
  questions:
    - Is street food safe?
    - Is it safe from the roadside?
    - Manger dans la rue, c’est risqué ?
    - Nourriture vendue au bord de la route
  fr: Choisissez ce qui est cuit devant vous et servi brûlant, à un étal propre et fréquenté. Évitez les plats tièdes, les crudités, les fruits déjà coupés et les glaçons. Ce que vous rapportez se mange ou va au frigo dans les 2 h.
  en: Choose what is cooked in front of you and served piping hot, at a clean, busy stall. Avoid lukewarm dishes, raw salads, ready-cut fruit and ice. Eat or refrigerate what you take home within 2 hours.

cooking_when_ill:
  questions:
    - Can I cook when I have diarrhoea?
    - Cooking with the flu
    - Cuisiner avec une gastro
    - Cuisiner avec un rhume
    - Cuisiner pour la famille avec la diarrhée
    - Cooking for others when sick
  fr: Avec une diarrhée ou des vomissements, ne cuisinez pas pour les autres. Attendez 48 h après la fin des symptômes. Avec un simple rhume, lavez-vous souvent les mains, ne toussez pas vers les plats et goûtez avec une cuillère propre.
  en: With diarrhoea or vomiting, don’t cook for others. Wait until 48 hours after the symptoms stop. With just a cold, wash your hands often, don’t cough near the food and taste with a clean spoon.

dropped_food:
  questions:
    - Food fell on the floor
    - I dropped it on the floor
    - Meat fell on the ground
    - Five second rule
    - Viande tombée par terre
    - Nourriture tombée par terre
  fr: "Les microbes passent dès le contact : la règle des 5 secondes ne protège pas. Jetez ce qui est cuit, humide ou collant. Un fruit ou un légume entier se lave, et une viande crue se pare, puis se cuit à cœur."
  en: "Germs transfer on contact: the 5 second rule does not protect you. Discard anything cooked, moist or sticky. Whole fruit or vegetables can be washed, and raw meat can be trimmed, then cooked right through."

sick_animal:
  questions:
    - Viande d’un animal malade
    - Manger une poule trouvée morte
    - Meat from a sick animal
    - Eat a chicken that died
  fr: "Ne mangez jamais un animal malade ou trouvé mort, même bien cuit, et ne le découpez pas : il peut transmettre des maladies graves. Cela ne se voit pas toujours sur la viande. Achetez-la chez un boucher dont les carcasses portent le tampon d’inspection."
  en: "Never eat an animal that was sick or found dead, even well cooked, and don’t butcher it: it can pass on serious diseases. You can’t always tell from the meat. Buy from a butcher whose carcasses carry an inspection stamp."

sponge_hygiene:
  questions:
    - How often should I change the sponge?
    - Changer l’éponge
    - Désinfecter l’éponge
    - Laver les torchons
    - Wash dishcloths
  fr: Changez l’éponge toutes les 1 à 2 semaines, et dès qu’elle sent. Rincez-la, essorez-la et laissez-la sécher après chaque vaisselle. Lavez souvent les torchons, à 60 °C ou à l’eau bouillante.
  en: Change the sponge every 1 to 2 weeks, and as soon as it smells. Rinse it, wring it and let it dry after each wash. Wash cloths often, at 60 °C or in boiling water.

cut_onion_safety:
  questions:
    - Is a cut onion poisonous?
    - Un oignon coupé est toxique le lendemain ?
    - Does a cut onion absorb germs?
  fr: "Un oignon coupé ne devient pas toxique : c’est une légende. Gardez-le au frigo dans une boîte fermée et utilisez-le sous 5 jours."
  en: "A cut onion does not turn poisonous: that is a myth. Keep it in a closed box in the fridge and use it within 5 days."

food_pairing_myths:
  questions:
    - Are garri and mango together poisonous?
    - Is it dangerous to eat them together?
    - Fish and milk together
    - Poisson et lait ensemble, c’est dangereux ?
    - Mélanges d’aliments dangereux
    - Dangerous food combinations
  fr: Deux aliments courants et sains ne deviennent pas un poison parce qu’on les mange ensemble. Un malaise vient plutôt d’un produit gâté, d’une allergie ou d’une intolérance. Avec un médicament, en revanche, demandez au pharmacien.
  en: Two ordinary, sound foods don’t become poisonous by being eaten together. Feeling ill is more likely down to spoiled food, an allergy or an intolerance. With a medicine, though, ask a pharmacist.

home_preserves:
  questions:
    - Mes conserves maison font des bulles
    - Conserves de tomate maison qui font des bulles
    - Le couvercle du bocal est bombé
    - Le couvercle a fait pschitt
    - The jar lid is bulging
    - Is home canning safe?
    - What is botulism?
    - Risque de botulisme
  fr: "Jetez sans goûter un bocal qui fait des bulles, gicle, fuit ou dont le couvercle est bombé : il y a un risque de botulisme, une intoxication grave. Viande, poisson, légumes et sauces ne se mettent pas en conserve à la simple eau bouillante ; congelez-les. Vue double ou mal à avaler après en avoir mangé : appelez les secours."
  en: "Discard, without tasting, a jar that bubbles, spurts, leaks or has a bulging lid: there is a risk of botulism, a serious poisoning. Meat, fish, vegetables and stews can’t be safely bottled with boiling water alone; freeze them. With double vision or trouble swallowing after eating any, call emergency services."

fermenting_bottles:
  questions:
    - Stop the bottles exploding
    - Ginger beer bottle is swelling
    - The jerrycan is swelling
    - La bouteille gonfle
    - Éviter que les bouteilles explosent
  fr: "La fermentation fait du gaz : prenez des bouteilles à soda en plastique, jamais du verre, et laissez 5 cm de vide. Desserrez le bouchon chaque jour, loin du visage, et mettez au frigo dès que la bouteille est ferme. Jetez un jus qui gonfle alors qu’il ne devait pas fermenter."
  en: "Fermentation makes gas: use plastic fizzy-drink bottles, never glass, and leave 5 cm of space. Loosen the cap daily, away from your face, and refrigerate as soon as the bottle is firm. Discard a juice that swells when it was not meant to ferment."
