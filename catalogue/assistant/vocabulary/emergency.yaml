# Classes of single words for the emergency classifier. Training copies them into its model, which
# the phone carries. `word*` is a prefix.

person: fils, fille, fillette, garcon, enfant, bebe, nourrisson, petit, petite, gamin*, gosse, mari,
  femme, epoux, epouse, mere, pere, maman, papa, mamie, papi, papy, frere, soeur, neveu, niece, cousin*,
  tante, oncle, tonton, voisin*, invite*, ami, amie, copain, copine, coloc*, collegue, vieux, vieille,
  nounou, servante, menagere, gardien, jumeau*, cadet*, aine, ainee, ado, quelqu, son, daughter, boy,
  girl, child, children, kid, baby, toddler, infant, pikin, husband, hubby, wife, mum, mom, mummy, mother,
  dad, daddy, father, grand*, granny, gran, nan, nana, brother, sister, nephew, aunt, uncle, neighbo*,
  guest, visitor, friend, partner, flatmate, housemate, roommate, househelp, maid, youngest, eldest,
  twin, someone, somebody, mtoto, oga, madam, he, she, him, his, her, lui
airway: gorge, langue, levre, bouche, cou, nez, trachee, poitrine, poumon, throat, tongue, lip, mouth,
  neck, nose, windpipe, airway, chest, lung
body: main, doigt, pouce, index, paume, poignet, bras, jambe, cuisse, pied, genou, mollet, orteil, ventre,
  dos, torse, epaule, visage, figure, joue, yeux, oeil, paupiere, tete, crane, front, corps, cheveux,
  ongle, veine, hand, finger*, thumb, wrist, arm, forearm, leg, thigh, foot, feet, knee, shin, toe, lap,
  belly, belle, tummy, stomach, shoulder, face, cheek, eye, eyelid, head, forehead, body, hair, knuckle,
  vein, artery, artere, tendon
swelling: gonfl*, enfl*, bouffi*, boursoufl*, enorme, double, triple, oedeme, swell*, swoll*, puffy,
  puffing, huge, massive, balloon*, twice, degonfl*, deforme*, epaisse, grossi*, fat, thick, bigger
rash: plaque, bouton, urticaire, demang*, gratt*, rougeur, picot*, fourmi*, hives, rash, welts, blotch*,
  itch*, bumps, tingl*, numb
allergy: allerg*, alerg*, anaphyla*, epipen, adrenalin*, anapen, antihistamin*, reaction, reacting, quincke
breath: respir*, souffle, essouffl*, etouff*, etrangl*, suffoq*, asphyx*, touss*, siffl*, halet*, voix,
  breath*, chok*, gasp*, wheez*, cough*, gag*, suffocat*, hoarse, voice, heimlich, asthm*
stuck: coince*, bloque*, travers, plante, plantee, enfonce*, serre, stuck, lodged, blocked, hook,
  hooked, tight*, closing, arete, bone, accroche, sideways, descendre, inhal*, aspire*
collapse: evanoui*, inconscient*, connaissance, malaise, ecroul*, effondr*, tombe*, convuls*,
  trembl*, raide, reveill*, repond*, reagit, bouge, inerte, coma, crise, spasme, bave, paralys*,
  avc, pouls, faint*, unconscious, unresponsive, collaps*, slump*, seizure, seizing, fitting, jerk*,
  shaking, twitch*, limp, floppy, wake, waking, respond*, stroke, slurr*, droop*, pulse, drool*,
  foaming, fell, passed, cardiaque, infarctus, cpr, reanim*, defibril*, attack, keeled, blackout,
  syncope, epilep*, hypoglyc*, etau, palpitation*, affaiss*, lifeless, motionless, parler, parole,
  articul*, speech, jumbled, mumbl*
unwell: vomi*, vertige, nausee, diarrh*, somnol*, confus*, delir*, sueur, transpir*, douleur, hurl*, crie,
  pleur*, faible, etourdi*, flou, crampe, tord, dizzy, dizziness, drowsy, sleepy, nause*, puk*, throwing,
  purg*, sweat*, clammy, pain, agony, scream*, crying, weak, headache, blurr*, cramp*, hallucin*
pallor: bleu*, violet*, pale, gris, grise, blue, purple, grey, gray
swallow: aval*, bu, boire, ingere*, mange, croque*, suce*, mache*, leche*, goute, gorgee, swallow*,
  drank, drunk, drink, ate, eaten, chew*, lick*, suck*, sip*, gulp*, bit, mouthful, swig, tasted,
  nibbl*, munch*, grignot*, gobe*
toxin: javel, petrole, essence, gasoil, soude, acide, detergent, lessive, deboucheur, destop,
  insecticide, raticide, pesticide, herbicide, rat, cafard, comprime, cachet, medicament, pilule,
  pile, aimant, naphtaline, produit, poison*, empoisonn*, intoxi*, champignon, cresyl, decapant,
  bleach, jik, hypo, kerosene, paraffin, petrol, diesel, caustic, acid, sniper, dettol, cleaner,
  disinfectant, tablet, pill, medicine, battery, magnet, mothball, camphor, pod, capsule, chemical,
  mushroom, paracetamol, antifreeze, lamp, lampe, lampant, ackee, cyanure, cyanide, methanol,
  ammoni*, solvant, thinner, turpentine, lye, potasse, fertili*, engrais, otapiapia, botulis*,
  overdose, surdose
blood: sang, saign*, hemorragi*, entaill*, plaie, blessure, blesse*, sectionn*, profond*, coupure,
  gicl*, pisse, blood, bleed*, gash*, wound, deep, severed, spurt*, gush*, stab*, stitches, garrot,
  tourniquet, suture*, bandage, pansement, dripp*, dripped, lacerat*, amput*, estafilade, empal*,
  impal*
blade: couteau, machette, lame, hachoir, mandoline, rape, coupe, coupee, tranche, knife, cutlass, machete,
  panga, blade, cleaver, grater, cut, sliced, slashed, glass
burn: brul*, ebouillant*, bouillant*, cloqu*, ampoule, pele, burn*, scald*, boiling, blister*, peeling
spill: renvers*, verse, versee, eclabouss*, recu, saute, spill*, spilt, splash*, pour*, tipped, knocked, pulled
fire: feu, flamme, flambe, enflamm*, incendie, embras*, explos*, etincelle, extincteur, eteindre,
  fire, flame, flaming, blaz*, ablaze, alight, ignit*, explod*, spark*, extinguish*, spreading,
  allumee, lit, incandescen*
home: rideau, plafond, mur, hotte, placard, toit, cuisine, maison, chambre, piece, torchon, pagne, boubou,
  robe, manche, vetement, habit, curtain, ceiling, wall, hood, cupboard, cabinet, roof, kitchen, house,
  room, flat, towel, wrapper, dress, sleeve, clothes, sol, terre, floor, ground
fumes: gaz, fuite, fuit, bonbonne, detendeur, tuyau, fumee, monoxyde, charbon, fourneau, brasero,
  kanoun, groupe, gas, leak*, cylinder, regulator, hose, hiss*, smoke, fumes, monoxide, charcoal,
  jiko, generator, co, butane, propane, valve, raccord, detecteur, detector, alarm, bip*, beep*,
  meko, enfum*
shock: electrocut*, electris*, decharge, courant, prise, shock*, socket, wire
alarm: secours, urgence, urgent, aidez, vite, ambulance, pompier, hopital, samu, help, emergency, hospital
hypothesis: eviter, prevenir, empecher, risque, signe, jamais, toujours, souvent, parfois, dernier, derniere,
  etais, avait, astuce, avoid, prevent, risk, sign, safe, safely, always, usually, sometimes, ago, once,
  tip, trick, if, si
joke: mdr, lol, haha, ptdr, lmao, rire, rigole, laugh*, delicieu*, delicious, faim, hungry, starving
cooking: recette, idee, propose, remplacer, rattraper, conserver, gateau, pate, levure, cuisson, menu, liste,
  recipe, idea, suggest, substitute, fix, store, cake, dough, batter, yeast, list
raw: cru, crue, raw, uncooked, manioc, cassava
